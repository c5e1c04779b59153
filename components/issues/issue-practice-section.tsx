import { calculatePracticeTotals, type PracticeSession } from '@niblick/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PracticeRow } from '@/components/practice/practice-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { formatMinutes } from '@/lib/format/practice';
import { formatCount, joinDetails } from '@/lib/format/text';

const SESSIONS_PER_PAGE = 5;

export function IssuePracticeSection({ sessions }: { sessions: PracticeSession[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(SESSIONS_PER_PAGE);

  if (sessions.length === 0) {
    return (
      <>
        <SectionHeader title="Practice" />
        <AppText color="secondaryText" style={styles.emptyText}>
          No practice logged for this yet.
        </AppText>
      </>
    );
  }
  const { sessionCount, minutes } = calculatePracticeTotals(sessions);
  return (
    <>
      <SectionHeader
        title="Practice"
        detail={joinDetails(formatCount(sessionCount, 'session'), formatMinutes(minutes))}
      />
      {sessions.slice(0, visibleCount).map((session) => (
        <PracticeRow key={session.id} session={session} />
      ))}
      {sessionCount > visibleCount && (
        <Button
          label="Show earlier sessions"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + SESSIONS_PER_PAGE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ emptyText: { marginTop: SPACING.md } });
