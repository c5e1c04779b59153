import { useStore } from 'zustand';

import { useSession } from '@/lib/auth/session-context';

/** The text typed for a thread or a record, which is kept across a restart. */
export function useDraft(subjectId: string): [string, (text: string) => void] {
  const { unsentText } = useSession();
  const draft = useStore(unsentText.state, ({ drafts }) => drafts[subjectId] ?? '');
  return [draft, (text) => unsentText.setDraft(subjectId, text)];
}
