import {
  memo,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { UnavailableState } from '@/components/ui/unavailable-state';

/** A local read usually ends sooner, while its screen is still sliding in. */
const SKELETON_DELAY_MS = 200;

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

type LoadingScreenProps = { title: string; Skeleton?: ComponentType };

/** Empty for SKELETON_DELAY_MS, because mounting a skeleton would delay the data that replaces it. */
const LoadingScreen = memo(function LoadingScreen({
  title,
  Skeleton = SkeletonList,
}: LoadingScreenProps): ReactElement | null {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <Screen header={<StackHeader title={title} />} scroll={false}>
      <Skeleton />
    </Screen>
  );
});

type RecordFallbackScreenProps = LoadingScreenProps & {
  queries: QueryStatus[];
  /** The user's word for the record, such as "round". */
  subject: string;
};

/** Stands in for a record's screen. The first of `queries` is the record's, and null means deleted. */
export function RecordFallbackScreen({
  title,
  subject,
  queries,
  Skeleton,
}: RecordFallbackScreenProps): ReactElement {
  const isDeleted = queries[0]?.data === null;
  if (!isDeleted && !queries.some((query) => query.isError)) {
    return <LoadingScreen title={title} Skeleton={Skeleton} />;
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      {isDeleted ? <UnavailableState subject={subject} /> : <QueryFallback queries={queries} />}
    </Screen>
  );
}
