import { calculatePracticeTotals, type PracticeSession } from '@niblick/domain';
import { type ReactElement, useState } from 'react';

import { PracticeRow } from '@/components/practice/practice-row';
import { Footnote } from '@/components/stats/footnote';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { formatMinutes } from '@/lib/format/practice';
import { formatCount, joinDetails } from '@/lib/format/text';

const SESSIONS_PER_PAGE = 5;

export function IssuePracticeSection({ sessions }: { sessions: PracticeSession[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(SESSIONS_PER_PAGE);

  if (sessions.length === 0) {
    return (
      <>
        <SectionHeader title="Practice" />
        <Footnote>No practice logged for this yet.</Footnote>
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
