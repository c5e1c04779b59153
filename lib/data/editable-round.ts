import type { Round } from '@niblick/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { getRecordQueryKey } from '@/lib/data/local-query-cache';
import { useRound } from '@/lib/data/rounds';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { updateRound } from '@/lib/db/round-edits';

/** Resolves with true once the update is committed. `update` must be pure, as it runs twice. */
export type EditRound = (update: (round: Round, now: Date) => Round) => Promise<boolean>;

type EditableRound = {
  query: UseQueryResult<Round | null>;
  /** The stored round, with the updates that are not committed yet. */
  round: Round | null | undefined;
  editRound: EditRound;
};

/** A round whose updates show in the same frame, without waiting for SQLite. A failed one reverts. */
export function useEditableRound(roundId: string): EditableRound {
  const query = useRound(roundId);
  const queryClient = useQueryClient();
  const applyEdit = useApplyEdit();
  const [optimisticRound, setOptimisticRound] = useState<Round | null>(null);
  const pendingEditCountRef = useRef(0);

  const editRound = useCallback<EditRound>(
    async (update) => {
      const storedRound = queryClient.getQueryData<Round | null>(getRecordQueryKey(roundId));
      if (storedRound) {
        const now = new Date();
        setOptimisticRound((round) => update(round ?? storedRound, now));
      }

      pendingEditCountRef.current += 1;
      const isCommitted = await applyEdit(updateRound(roundId, update));
      pendingEditCountRef.current -= 1;
      if (pendingEditCountRef.current === 0) setOptimisticRound(null);
      return isCommitted;
    },
    [applyEdit, queryClient, roundId],
  );

  return { query, round: optimisticRound ?? query.data, editRound };
}
