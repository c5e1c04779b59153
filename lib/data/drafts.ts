import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

/** Text state that is cached on unmount, and restored for the same thread or record. */
export function useDraft(subjectId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['draft', subjectId];
  const [text, setText] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  const saveDraft = useEffectEvent(() => {
    if (text === '') queryClient.removeQueries({ queryKey });
    else queryClient.setQueryData(queryKey, text);
  });
  useEffect(() => {
    return () => saveDraft();
  }, []);

  return [text, setText];
}
