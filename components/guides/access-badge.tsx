import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { formatGuideAccess } from '@/lib/format/guide';
import { formatInteger } from '@/lib/format/text';

type AccessBadgeProps = { guide: GuideVideo; style?: StyleProp<ViewStyle> };

export function AccessBadge({ guide, style }: AccessBadgeProps): ReactElement {
  if (!guide.isUnlocked) {
    return <Badge label={formatInteger(guide.cost)} tone="highlight" icon="lock" style={style} />;
  }
  return (
    <Badge label={formatGuideAccess(guide)} icon={guide.free ? undefined : 'check'} style={style} />
  );
}
