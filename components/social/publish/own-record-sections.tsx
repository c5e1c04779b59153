import {
  getSharedPractice,
  getSharedRound,
  isPlayed,
  type PracticeSession,
  type Publication,
  type Round,
  setPublish,
  type SharedRecordType,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Board } from '@/components/social/board/board';
import { PostComposer } from '@/components/social/board/post-composer';
import { PublishSection } from '@/components/social/publish/publish-section';
import { SPACING } from '@/constants/theme';
import type { EditRound } from '@/lib/data/editable-round';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { updatePracticeSession } from '@/lib/db/practice-edits';

type RoundSocialSectionsProps = { round: Round; editRound: EditRound };

/** The publish switch and the message board of one of the user's rounds. */
export function RoundSocialSections({ round, editRound }: RoundSocialSectionsProps): ReactElement {
  return (
    <>
      {isPlayed(round) && (
        <PublishSection
          record={round}
          shared={{ type: 'round', content: getSharedRound(round) }}
          onPublishChange={(publish) =>
            editRound((stored, now) => setPublish(stored, publish, now))
          }
        />
      )}
      <OwnBoard key={round.id} type="round" record={round} />
    </>
  );
}

/** The publish switch and the message board of one of the user's practice sessions. */
export function PracticeSocialSections({ session }: { session: PracticeSession }): ReactElement {
  const applyEdit = useApplyEdit();

  function handlePublishChange(publish: boolean): Promise<boolean> {
    return applyEdit(
      updatePracticeSession(session.id, (stored, now) => setPublish(stored, publish, now)),
    );
  }

  return (
    <>
      <PublishSection
        record={session}
        shared={{ type: 'practice', content: getSharedPractice(session) }}
        onPublishChange={handlePublishChange}
      />
      <OwnBoard key={session.id} type="practice" record={session} />
    </>
  );
}

type OwnBoardProps = { type: SharedRecordType; record: Publication & { id: string } };

function OwnBoard({ type, record }: OwnBoardProps): ReactElement {
  const recordKey = { type, id: record.id };
  const emptyMessage =
    record.reviewStatus === 'approved'
      ? 'No posts yet. Other golfers can comment here.'
      : 'No posts yet. For now, only you can see this board.';

  return (
    <View style={styles.board}>
      <Board recordKey={recordKey} emptyMessage={emptyMessage} />
      <PostComposer recordKey={recordKey} />
    </View>
  );
}

const styles = StyleSheet.create({ board: { gap: SPACING.md } });
