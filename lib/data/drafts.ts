import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { DRAFT_QUERY_KEY } from '@/lib/data/query-cache';

function getDraftKey(subjectId: string): QueryKey {
  return [DRAFT_QUERY_KEY, subjectId];
}

export function deleteDraft(queryClient: QueryClient, subjectId: string): void {
  queryClient.removeQueries({ queryKey: getDraftKey(subjectId) });
}

/** The text typed for a thread or record. The query cache keeps it across a restart. */
export function useDraft(subjectId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const [text, setText] = useState(
    () => queryClient.getQueryData<string>(getDraftKey(subjectId)) ?? '',
  );

  function updateText(newText: string): void {
    setText(newText);
    if (newText === '') deleteDraft(queryClient, subjectId);
    else queryClient.setQueryData(getDraftKey(subjectId), newText);
  }

  return [text, updateText];
}
