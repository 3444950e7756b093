import type { TextStyle } from 'react-native';

export const typeScale = {
  hero: { fontSize: 72, fontWeight: '900', fontVariant: ['tabular-nums'] },
  clock: { fontSize: 44, fontWeight: '800', fontVariant: ['tabular-nums'] },
  figure: { fontSize: 22, fontWeight: '800', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 26, fontWeight: '800' },
  title: { fontSize: 20, fontWeight: '800' },
  button: { fontSize: 17, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, fontWeight: '400' },
  chip: { fontSize: 13, fontWeight: '700' },
  caption: { fontSize: 13, fontWeight: '500' },
  section: { fontSize: 13, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
