import { scoreHole } from '@niblick/domain';
import { buildPlayedRound, buildRound } from '@niblick/domain/test/builders';

import { updateRound } from '@/lib/db/round-edits';
import { listCourseNames, listPodiumRounds } from '@/lib/db/round-queries';
import { createTestStore } from '@/test/record-store';

it('lists a course once, as spelled in its latest round', async () => {
  const store = await createTestStore({
    rounds: [
      buildRound({ course: 'Oak Hollow', teeTime: '2026-08-01T09:00:00.000Z' }),
      buildRound({ course: 'oak hollow' }),
    ],
  });

  expect(await store.read(listCourseNames)).toEqual(['Oak Hollow']);
});

it('reorders the podium after a correction', async () => {
  const [best, corrected] = [
    buildPlayedRound({ totalStrokes: 89 }),
    buildPlayedRound({ totalStrokes: 90 }),
  ];
  const store = await createTestStore({ rounds: [best, corrected] });

  await store.applyEdit(
    updateRound(corrected.id, (round, now) => scoreHole(round, 1, { strokes: 3 }, now)),
  );

  expect((await store.read(listPodiumRounds)).map(({ id }) => id)).toEqual([corrected.id, best.id]);
});
