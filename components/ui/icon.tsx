import { memo, type ReactElement } from 'react';

import { ICONS } from '@/components/ui/icons';
import { ICON_SIZE, type ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

const STROKE_WIDTH = 1.8;

export type IconName = keyof typeof ICONS;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZE; color?: ColorName };

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 'lg',
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <Glyph aria-hidden size={ICON_SIZE[size]} color={colors[color]} strokeWidth={STROKE_WIDTH} />
  );
});
