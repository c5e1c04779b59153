import { updateFields } from '../records/update-fields';
import type { PackItem, Round } from './round-schema';

const DEFAULT_PACK_ITEM_LABELS = ['Balls', 'Glove', 'Tees', 'Rain gear'];

/** Returns `previousPacking` unticked, or the default list when there is no previous round. */
export function createPackingList(previousPacking: PackItem[] | null): PackItem[] {
  const labels = previousPacking?.map((item) => item.label) ?? DEFAULT_PACK_ITEM_LABELS;
  return labels.map((label) => ({ label, done: false }));
}

export function setPackItemDone(round: Round, itemIndex: number, done: boolean, now: Date): Round {
  const packing = round.packing.map((item, index) =>
    index === itemIndex ? { ...item, done } : item,
  );
  return updateFields(round, { packing }, now);
}
