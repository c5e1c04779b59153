import { scoreHole } from '@niblick/domain';
import { buildPlayedRound, repeatValue } from '@niblick/domain/test/builders';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { updateRound } from '@/lib/db/round-edits';
import { findRound } from '@/lib/db/round-queries';
import { createTestStore } from '@/test/record-store';

function addStroke(roundId: string) {
  return updateRound(roundId, (round, now) =>
    scoreHole(round, 1, { strokes: round.holes[0].strokes + 1 }, now),
  );
}

it('applies concurrent edits one after the other', async () => {
  const round = buildPlayedRound();
  const store = await createTestStore({ rounds: [round] });

  await Promise.all(repeatValue(addStroke(round.id), 3).map(store.applyEdit));

  expect((await store.read((db) => findRound(db, round.id))).holes[0].strokes).toBe(8);
});

it('leaves a record unchanged when the commit fails', async () => {
  const round = buildPlayedRound();
  const files = new FakeDatabaseFiles();
  const store = await createTestStore({ rounds: [round] }, files);
  files.isDiskFull = true;

  await expect(store.applyEdit(addStroke(round.id))).rejects.toThrow('disk is full');

  expect(await store.read((db) => findRound(db, round.id))).toEqual(round);
});
