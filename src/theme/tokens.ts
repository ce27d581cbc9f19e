export const space = { none: 0, hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = { control: 8, card: 12, sheet: 20, pill: 999 };

export const size = { touch: 44, tile: 48, icon: 22, smallIcon: 18, bar: 8, tabBar: 62 };

export const DISPLAY_FONT = 'Outfit_700Bold';

/** Set in the display font. */
export const displayType = {
  hero: { fontSize: 42, lineHeight: 50 },
  title: { fontSize: 32, lineHeight: 40 },
  number: { fontSize: 26, lineHeight: 32 },
  heading: { fontSize: 22, lineHeight: 28 },
  figure: { fontSize: 20, lineHeight: 26 },
  name: { fontSize: 18, lineHeight: 24 },
  tag: { fontSize: 14, lineHeight: 18 },
};

export const textType = {
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

/** Large type, and labels on a drawing, follow the phone's text size only this far. */
export const LIMITED_TEXT_SCALE = 1.4;

export const PRESSED_OPACITY = 0.6;
