/** Colours of surfaces that look the same in both themes: the brand panel, posters and video. */
const FIXED_COLORS = {
  brand: '#0B4F38',
  onBrand: '#FAF8F3',
  onBrandSecondary: '#CFE3D5',
  brandShadow: '#062B1F',
  flag: '#E3C173',
  media: '#0C110F',
  onMedia: '#FAF8F3',
  mediaControl: 'rgba(250, 248, 243, 0.18)',
  mediaDestructive: '#B5402F',
  scrim: 'rgba(12, 17, 15, 0.56)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FAF8F3',
  card: '#FFFFFF',
  fill: '#F0EDE4',
  primaryContainer: '#E1EBE3',
  divider: '#E2DED2',
  outline: '#8A8C80',
  text: '#18201C',
  secondaryText: '#4D554F',
  tertiaryText: '#62685F',
  primary: '#0B4F38',
  primaryMuted: '#B3C6BA',
  onPrimary: '#FAF8F3',
  booked: '#2B5F9E',
  bookedContainer: '#E2EBF7',
  highlight: '#7F5F16',
  highlightContainer: '#F5ECD3',
  error: '#A03A2B',
  errorContainer: '#F8E6E1',
  barTop: '#7FB297',
  barFront: '#1F6B4E',
  barSide: '#0A4531',
  bestBarTop: '#F0DA9F',
  bestBarFront: '#CBA24B',
  bestBarSide: '#9A7526',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#121815',
  card: '#1B231F',
  fill: '#242E28',
  primaryContainer: '#22362B',
  divider: '#2F3A33',
  outline: '#6C7A70',
  text: '#EFECE2',
  secondaryText: '#BCC0B4',
  tertiaryText: '#9DA498',
  primary: '#9CCBA8',
  primaryMuted: '#45604E',
  onPrimary: '#121815',
  booked: '#8DB6E8',
  bookedContainer: '#1E2D40',
  highlight: '#DDBB6A',
  highlightContainer: '#352E1A',
  error: '#EB9584',
  errorContainer: '#3A221D',
  barTop: '#C6E4CD',
  barFront: '#7DB38D',
  barSide: '#4C8062',
  bestBarTop: '#F5E3B0',
  bestBarFront: '#DDBB6A',
  bestBarSide: '#A98838',
};

/** Each weight is its own family, because Android ignores fontWeight on a font loaded at run time. */
export const FONT_FAMILY = {
  serifRegular: 'Fraunces_400Regular',
  serifMedium: 'Fraunces_500Medium',
  serifSemiBold: 'Fraunces_600SemiBold',
};

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONT_FAMILY.serifSemiBold,
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -1.2,
  },
  title: {
    fontFamily: FONT_FAMILY.serifSemiBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  metric: {
    fontFamily: FONT_FAMILY.serifSemiBold,
    fontSize: 30,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  metricSmall: {
    fontFamily: FONT_FAMILY.serifSemiBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  numeral: { fontFamily: FONT_FAMILY.serifSemiBold, fontSize: 14, lineHeight: 18 },
  headline: { fontFamily: FONT_FAMILY.serifMedium, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILY.serifMedium, fontSize: 20, lineHeight: 26 },
  listTitle: { fontFamily: FONT_FAMILY.serifMedium, fontSize: 17, lineHeight: 22 },
  chip: { fontFamily: FONT_FAMILY.serifMedium, fontSize: 14, lineHeight: 18 },
  tabLabel: { fontFamily: FONT_FAMILY.serifMedium, fontSize: 11, lineHeight: 14 },
  prose: { fontFamily: FONT_FAMILY.serifRegular, fontSize: 17, lineHeight: 27 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
  detailStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits on the system text size. `compact` is for large titles and cells of a fixed size. */
export const MAX_FONT_SCALE = { default: 2, compact: 1.3 };

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
};

export const RADIUS = { sm: 6, md: 12, lg: 16, full: 999 };

export const SIZE = {
  border: 1,
  touchTarget: 44,
  input: 52,
  button: 54,
  stepperButton: 76,
  tabBar: 56,
};

export const ICON_SIZE = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32 };

export const OPACITY = { pressed: 0.72, disabled: 0.4 };

export const MOTION = { pressedScale: 0.97, enterDurationMs: 220, exitDurationMs: 160 };

/** A window below this height is that of a small phone, where artwork and the mini player shrink. */
export const COMPACT_WINDOW_HEIGHT = 700;
