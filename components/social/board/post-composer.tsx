import { createPostRequestSchema, type SharedRecordKey } from '@niblick/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Composer } from '@/components/social/composer';
import { getErrorMessage } from '@/lib/api/api-error';
import { useCreatePost } from '@/lib/data/board-posts';
import { useDraft } from '@/lib/data/drafts';
import { showToast } from '@/lib/toast';

type PostComposerProps = {
  recordKey: SharedRecordKey;
  /** Called once the post is on the board and the keyboard has closed. */
  onPosted?: () => void;
};

export function PostComposer({ recordKey, onPosted }: PostComposerProps): ReactElement {
  const [draft, setDraft] = useDraft(recordKey.id);
  const createPost = useCreatePost(recordKey);

  const handleSuccess = useEffectEvent(async () => {
    showToast('Posted to the board', { tone: 'success' });
    await KeyboardController.dismiss();
    onPosted?.();
  });

  // The mutation's own callback would run before the board has rendered the post.
  useEffect(() => {
    if (createPost.data) void handleSuccess();
  }, [createPost.data]);

  function handleSubmit(text: string): void {
    // A failed request may have been stored, so the same text is retried with the same ID.
    const isRetry = createPost.isError && createPost.variables.text === text;
    const request = isRetry ? createPost.variables : { id: randomUUID(), text };
    createPost.mutate(request);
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
