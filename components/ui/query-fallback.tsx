import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { UnavailableState } from '@/components/ui/unavailable-state';

type QueryStatus = { data: unknown; isError: boolean; refetch: () => Promise<unknown> };

type QueryFallbackProps = { queries: QueryStatus[]; skeleton?: ReactNode };

/** Shown until local `queries` have data: the error state if one failed, or else the skeleton. */
export function QueryFallback({
  queries,
  skeleton = <SkeletonList />,
}: QueryFallbackProps): ReactNode {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) {
    return skeleton;
  }
  return <ErrorState onRetry={() => Promise.all(failedQueries.map((query) => query.refetch()))} />;
}

type RecordFallbackScreenProps = QueryFallbackProps & {
  title: string;
  /** The user's word for the record, such as "round". */
  subject: string;
};

/** Stands in for a record's screen. The first of `queries` is the record's, and null means deleted. */
export function RecordFallbackScreen({
  title,
  subject,
  ...fallbackProps
}: RecordFallbackScreenProps): ReactElement {
  const isDeleted = fallbackProps.queries[0]?.data === null;
  return (
    <Screen header={<StackHeader title={title} />}>
      {isDeleted ? <UnavailableState subject={subject} /> : <QueryFallback {...fallbackProps} />}
    </Screen>
  );
}
