import { getNextTimestamp } from '../time';

/** Returns `record` with `fields` applied. `updatedAt` advances only when a value changed. */
export function updateFields<Timestamped extends { updatedAt: string }>(
  record: Timestamped,
  fields: Partial<NoInfer<Timestamped>>,
  now: Date,
): Timestamped {
  const updatedRecord = { ...record, ...fields };
  if (JSON.stringify(updatedRecord) === JSON.stringify(record)) {
    return record;
  }
  return { ...updatedRecord, updatedAt: getNextTimestamp(record.updatedAt, now) };
}
