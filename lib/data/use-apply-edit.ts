import { useCallback } from 'react';

import { useSession } from '@/lib/auth/session-context';
import { MissingRecordError } from '@/lib/db/missing-record-error';
import type { RecordEdit } from '@/lib/db/record-store';
import { showToast } from '@/lib/toast';

/** Resolves with true once `edit` is committed. On failure it tells the user and resolves with false. */
export type ApplyEdit = (edit: RecordEdit) => Promise<boolean>;

export function useApplyEdit(): ApplyEdit {
  const { records } = useSession();
  return useCallback(
    async (edit) => {
      try {
        await records.applyEdit(edit);
        return true;
      } catch (error) {
        const message =
          error instanceof MissingRecordError
            ? 'This was deleted, perhaps on another phone.'
            : 'Check that your phone has free space, then try again.';
        showToast(message, { tone: 'error', title: 'That wasn’t saved' });
        return false;
      }
    },
    [records],
  );
}
