import {
  focusManager,
  type QueryClient,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

function getDraftKey(subjectId: string): QueryKey {
  return ['draft', subjectId];
}

export function deleteDraft(queryClient: QueryClient, subjectId: string): void {
  queryClient.removeQueries({ queryKey: getDraftKey(subjectId) });
}

/** The text typed for a thread or record. It is cached when the user leaves the screen or the app. */
export function useDraft(subjectId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const [text, setText] = useState(
    () => queryClient.getQueryData<string>(getDraftKey(subjectId)) ?? '',
  );

  const saveDraft = useEffectEvent(() => {
    if (text !== '') queryClient.setQueryData(getDraftKey(subjectId), text);
  });
  useEffect(() => {
    const unsubscribe = focusManager.subscribe(() => saveDraft());
    return () => {
      unsubscribe();
      saveDraft();
    };
  }, []);

  function updateText(newText: string): void {
    setText(newText);
    if (newText === '') deleteDraft(queryClient, subjectId);
  }

  return [text, updateText];
}
