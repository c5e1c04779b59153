import type { DisplayStage } from '@niblick/domain';
import type { ReactElement } from 'react';

import { Badge, type BadgeTone } from '@/components/ui/badge';
import { ROUND_STAGE_LABELS } from '@/lib/format/round';

const STAGE_TONES: Record<DisplayStage, BadgeTone> = {
  booked: 'booked',
  preparing: 'booked',
  in_play: 'solid',
  overdue: 'highlight',
  played: 'primary',
  reviewed: 'primary',
};

export function RoundStageBadge({ stage }: { stage: DisplayStage }): ReactElement {
  return <Badge label={ROUND_STAGE_LABELS[stage]} tone={STAGE_TONES[stage]} />;
}
