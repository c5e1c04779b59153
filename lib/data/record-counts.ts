import type { RecordType } from '@niblick/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from '@/lib/data/local-queries';
import { countRecords } from '@/lib/db/record-counts';

export function useRecordCounts(): UseQueryResult<Record<RecordType, number>> {
  return useLiveQuery({
    key: ['record-counts'],
    sources: ['played_round', 'practice', 'club', 'issue'],
    read: countRecords,
  });
}
