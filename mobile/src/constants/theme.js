export { BRAND_COLORS, PALETTES } from '@mapire/domain/theme';

export const FONTS = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
};

export const TEXT_STYLES = {
  wordmark: { fontFamily: FONTS.extrabold, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: FONTS.extrabold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.extrabold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

/**
 * How far each text style grows with the system's font size. Styles that are large already grow
 * less, and so does the text of a `control` and of a `bar` that never scrolls out of view.
 */
export const MAX_FONT_SCALES = {
  wordmark: 1.2,
  display: 1.2,
  title: 1.4,
  heading: 1.7,
  rowTitle: 1.8,
  input: 1.6,
  body: 2,
  label: 2,
  caption: 2,
  badge: 1.4,
  control: 1.5,
  bar: 1.4,
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { input: 12, button: 14, card: 16, sheet: 20, pill: 999 };

export const SIZES = { control: 52, touchTarget: 48, iconTile: 44, chip: 38 };

export const ICON_SIZES = { xs: 14, sm: 18, md: 22, lg: 24, xl: 32 };

export const ANIMATION_DURATION_MS = 200;

export const FLOATING_SHADOW = '0 6px 16px rgba(30, 27, 75, 0.3)';
