import type { Dialogs } from '@/lib/device/dialogs';
import { formatCount } from '@/lib/format/text';

const TITLE = 'Delete this round?';

type RoundDeletion = { course: string; scoredHoleCount: number; issueCount: number };

/** Resolves with the issue policy for `deleteRound`, or null if the user cancels. */
export function confirmRoundDeletion(
  dialogs: Dialogs,
  { course, scoredHoleCount, issueCount }: RoundDeletion,
): Promise<'keep' | 'delete' | null> {
  const lostContent =
    scoredHoleCount > 0
      ? `the scores of ${formatCount(scoredHoleCount, 'hole')}`
      : 'its packing list';
  const message = `Your round at ${course} and ${lostContent} will be deleted.`;
  if (issueCount === 0) {
    return dialogs.choose({
      title: TITLE,
      message,
      options: [{ label: 'Delete', value: 'keep', isDestructive: true }],
    });
  }

  const issueNoun = issueCount === 1 ? 'issue' : 'issues';
  return dialogs.choose({
    title: TITLE,
    message: `${message} It led to ${formatCount(issueCount, 'issue')}.`,
    options: [
      { label: `Delete, keep ${issueNoun}`, value: 'keep', isDestructive: true },
      { label: `Delete round and ${issueNoun}`, value: 'delete', isDestructive: true },
    ],
  });
}
