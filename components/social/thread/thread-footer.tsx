import { isMutualFollow, sendMessageRequestSchema, type Thread } from '@niblick/domain';
import type { ReactElement } from 'react';

import { Composer } from '@/components/social/composer';
import { FollowButton } from '@/components/social/profile/follow-button';
import { Notice } from '@/components/ui/notice';
import { useMessageDraft } from '@/lib/data/unsent-messages';

type ThreadFooterProps = { thread: Thread; onSend: () => void };

/** The composer, or the reason why the thread is read-only. */
export function ThreadFooter({ thread, onSend }: ThreadFooterProps): ReactElement {
  const draft = useMessageDraft(thread.id);
  const { profile } = thread;

  function handleSubmit(): void {
    void draft.queueMessage();
    onSend();
  }

  if (!isMutualFollow(profile)) {
    return (
      <>
        <Notice icon="lock" message="You can write again once you follow each other." />
        {!profile.isFollowing && <FollowButton profile={profile} icon="user-plus" />}
      </>
    );
  }
  return (
    <Composer
      label="Write a message"
      submitLabel="Send message"
      schema={sendMessageRequestSchema.shape.text}
      text={draft.text}
      onChangeText={draft.setText}
      onSubmit={handleSubmit}
    />
  );
}
