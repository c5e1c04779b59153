import { DARK_COLORS, LIGHT_COLORS, type ColorName } from '@/constants/theme';

const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'tertiaryText',
  'primary',
  'booked',
  'highlight',
  'error',
];
const BACKGROUND_COLORS: ColorName[] = ['background', 'card', 'fill', 'primaryContainer'];
const COLOR_PAIRS: { text: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => ({ text, background }))),
  { text: 'onPrimary', background: 'primary' },
  { text: 'onBrandSecondary', background: 'brand' },
  { text: 'booked', background: 'bookedContainer' },
  { text: 'highlight', background: 'highlightContainer' },
  { text: 'error', background: 'errorContainer' },
];

/** The WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  { theme: 'light', colors: LIGHT_COLORS },
  { theme: 'dark', colors: DARK_COLORS },
])('gives every text colour a contrast ratio of 4.5 in the $theme theme', ({ colors }) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ text, background }) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
