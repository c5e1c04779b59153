import { createPostRequestSchema, type SharedRecordKey } from '@niblick/domain';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Composer } from '@/components/social/composer';
import { getErrorMessage } from '@/lib/api/api-error';
import { useCreatePost } from '@/lib/data/board-posts';
import { useDraft } from '@/lib/data/drafts';
import { showToast } from '@/lib/toast';

export function PostComposer({ recordKey }: { recordKey: SharedRecordKey }): ReactElement {
  const [draft, setDraft] = useDraft(recordKey.id);
  const createPost = useCreatePost(recordKey);

  function handleSuccess(): void {
    Keyboard.dismiss();
    showToast('Posted to the board', { tone: 'success' });
  }

  function handleSubmit(text: string): void {
    // A failed request may have been stored, so the same text is retried with the same ID.
    const isRetry = createPost.isError && createPost.variables.text === text;
    const request = isRetry ? createPost.variables : { id: randomUUID(), text };
    createPost.mutate(request, { onSuccess: handleSuccess });
  }

  return (
    <Composer
      label="Add a comment"
      submitLabel="Post comment"
      schema={createPostRequestSchema.shape.text}
      text={draft}
      onChangeText={setDraft}
      onSubmit={handleSubmit}
      isSubmitting={createPost.isPending}
      submitError={createPost.isError ? getErrorMessage(createPost.error) : undefined}
    />
  );
}
