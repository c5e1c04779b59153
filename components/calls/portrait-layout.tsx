import type { ProfileSummary } from '@niblick/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallControlRow } from '@/components/calls/call-control';
import { CallSurface } from '@/components/calls/call-surface';
import { PeerPortrait } from '@/components/calls/peer-portrait';
import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

/** A longer title takes smaller type, so that its words do not break on a small phone. */
const MAX_TITLE_LENGTH = 16;

type PortraitLayoutProps = {
  peer: ProfileSummary;
  kicker: string;
  title: string;
  isRinging?: boolean;
  detail: ReactNode;
  /** CallControls. */
  children: ReactNode;
};

/** The layout of a call that shows no video: incoming or ended. */
export function PortraitLayout({
  peer,
  kicker,
  title,
  isRinging,
  detail,
  children,
}: PortraitLayoutProps): ReactElement {
  useAnnouncement(`${kicker}, ${title}`);

  return (
    <CallSurface>
      <View style={styles.summary}>
        <PeerPortrait peer={peer} isPulsing={isRinging} />
        <AppText
          variant="label"
          color="flag"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.kicker}
        >
          {kicker}
        </AppText>
        <AppText
          role="heading"
          variant={title.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
          color="onBrand"
          align="center"
          numberOfLines={2}
        >
          {title}
        </AppText>
        {detail}
      </View>
      <View style={styles.controls}>
        <CallControlRow>{children}</CallControlRow>
      </View>
    </CallSurface>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  kicker: { marginTop: SPACING.xxl },
  controls: { paddingBottom: SPACING.lg },
});
