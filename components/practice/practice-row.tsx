import { parseHundredths, type PracticeSession } from '@niblick/domain';
import { memo, type ReactElement } from 'react';

import { DateBlock } from '@/components/log/date-block';
import { ListRow } from '@/components/ui/list-row';
import { formatCost, formatMinutes } from '@/lib/format/practice';
import { formatCount, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

type PracticeRowProps = {
  session: PracticeSession;
  /** The row's title when the session has no notes. */
  issueTitle?: string;
};

export const PracticeRow = memo(function PracticeRow({
  session,
  issueTitle,
}: PracticeRowProps): ReactElement {
  const navigation = useStackNavigation();
  const [firstNoteLine] = session.notes.split('\n');

  return (
    <ListRow
      leading={<DateBlock calendarDate={session.date} />}
      title={firstNoteLine || issueTitle || 'Practice'}
      subtitle={joinDetails(
        formatMinutes(session.minutes),
        session.balls > 0 && formatCount(session.balls, 'ball'),
        parseHundredths(session.cost) > 0 && formatCost(session.cost, session.currency),
        session.publish && session.reviewStatus === 'approved' && 'Shared',
      )}
      onPress={() => navigation.navigate('PracticeDetail', { sessionId: session.id })}
    />
  );
});
