import type { ReactElement, ReactNode } from 'react';

import { FlagEmblem } from '@/components/ui/emblems';
import { GreenIllustration } from '@/components/ui/green-illustration';
import { StateLayout } from '@/components/ui/state-layout';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** SVG content that replaces the flag, usually from emblems.tsx. */
  emblem?: ReactElement;
  /** The next actions, usually a Button. */
  children?: ReactNode;
};

export function EmptyState({
  emblem = <FlagEmblem />,
  ...layoutProps
}: EmptyStateProps): ReactElement {
  return <StateLayout illustration={<GreenIllustration emblem={emblem} />} {...layoutProps} />;
}
