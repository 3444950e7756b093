export const darkPalette = {
  page: '#050505',
  card: '#121212',
  raised: '#1E1E1E',
  cardBorder: '#2A2A2A',
  fieldBorder: '#6B6B6B',
  buttonFill: '#FF7A33',
  buttonLabel: '#050505',
  orangeTint: '#FF7A3324',
  scrim: '#000000B3',
  text: '#F5F5F5',
  quiet: '#8A8A8A',
  orange: '#FF7A33',
  green: '#34D399',
  gold: '#FFD98A',
  warning: '#FFB84D',
  error: '#F87171',
};

export type Palette = typeof darkPalette;

/** The colours of text and icons. Each is readable on every surface, and under `page` text. */
export type Tone = 'text' | 'quiet' | 'orange' | 'green' | 'gold' | 'warning' | 'error';

export const lightPalette: Palette = {
  ...darkPalette,
  page: '#FAFAFA',
  card: '#FFFFFF',
  raised: '#F1F1F1',
  cardBorder: '#E5E5E5',
  fieldBorder: '#808080',
  scrim: '#00000080',
  text: '#111111',
  quiet: '#636363',
  orange: '#A84200',
  green: '#046C4E',
  gold: '#8A5A00',
  warning: '#8A5A00',
  error: '#B91C1C',
};
