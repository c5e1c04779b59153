import fc from 'fast-check';
import { expect, it } from 'vitest';

import { startTestServer } from '../support';
import { historyArbitrary, runHistory } from './history';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
const TIMEOUT_MS = HISTORY_COUNT * 10_000;

const server = await startTestServer();

async function assertEveryOutcome(seed: number, assertOutcome) {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    assertOutcome(await runHistory(server, history));
  });
  await fc.assert(property, { seed, numRuns: HISTORY_COUNT });
}

/** Splits a record into the parts that win by a timestamp of their own, without the merge code. */
function getVersionedParts({ id, record }) {
  const {
    holes,
    removedHoles = [],
    publish,
    publishUpdatedAt,
    reviewStatus,
    updatedAt,
    ...fields
  } = record;
  // A round's stage and holeCount follow rules of their own, and have no timestamp.
  const { stage, holeCount, ...roundFields } = fields;
  const parts = [{ name: 'fields', timestamp: updatedAt, value: holes ? roundFields : fields }];
  for (const { number, par, parUpdatedAt, strokes, ...hole } of [
    ...(holes ?? []),
    ...removedHoles,
  ]) {
    parts.push({ name: `par ${number}`, timestamp: parUpdatedAt, value: par });
    parts.push({ name: `score ${number}`, timestamp: hole.updatedAt, value: strokes });
  }
  return parts.map((part) => ({ ...part, id, key: `${id} ${part.name}` }));
}

/** Maps each part to the values of its newest edits. Edits older than a deletion are left out. */
function findWinningValues(edits) {
  const deletions = edits.filter((edit) => 'deletedAt' in edit);
  const winners = new Map();
  for (const { id, key, timestamp, value } of edits
    .filter((edit) => 'record' in edit)
    .flatMap(getVersionedParts)) {
    if (deletions.some((deletion) => deletion.id === id && deletion.deletedAt >= timestamp))
      continue;
    const winner = winners.get(key);
    if (!winner || timestamp > winner.timestamp) {
      winners.set(key, { timestamp, values: [value] });
    } else if (timestamp === winner.timestamp) {
      winner.values.push(value);
    }
  }
  return winners;
}

it('leaves every device with the records of the server', { timeout: TIMEOUT_MS }, () =>
  assertEveryOutcome(1, ({ deviceRecords, serverRecords }) => {
    expect(deviceRecords).toEqual([serverRecords, serverRecords, serverRecords]);
  }),
);

it('loses no winning edit', { timeout: TIMEOUT_MS }, () =>
  assertEveryOutcome(2, ({ edits, serverRecords }) => {
    const storedValues = new Map(
      serverRecords.flatMap(getVersionedParts).map(({ key, value }) => [key, value]),
    );

    for (const [key, { values }] of findWinningValues(edits)) {
      expect(values, key).toContainEqual(storedValues.get(key));
    }
  }),
);

it('awards 10 points for each round that it ever stored as reviewed', { timeout: TIMEOUT_MS }, () =>
  assertEveryOutcome(3, ({ responses, points }) => {
    const reviewedRounds = responses
      .flatMap(({ changes }) => changes)
      .filter((change) => change.record?.stage === 'reviewed');

    expect(points).toBe(250 + 10 * new Set(reviewedRounds.map(({ id }) => id)).size);
  }),
);
