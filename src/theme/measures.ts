export const space = {
  tight: 4,
  small: 8,
  medium: 12,
  large: 16,
  card: 20,
  gutter: 24,
  section: 32,
};

export const radius = { banner: 10, field: 14, card: 18, sheet: 24, pill: 28 };

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** Keeps lines short on a tablet or an unfolded phone. */
export const WIDEST_PAGE = 520;
