import { updateFields } from '../records/update-fields';
import type { PackItem, Round } from './round-schema';

const DEFAULT_PACK_ITEM_LABELS = ['Balls', 'Glove', 'Tees', 'Rain gear'];

/** Returns `previousPacking` unticked, or the default list when there is no previous round. */
export function createPackingList(previousPacking: PackItem[] | null): PackItem[] {
  const labels = previousPacking?.map((item) => item.label) ?? DEFAULT_PACK_ITEM_LABELS;
  return labels.map((label) => ({ label, done: false }));
}

/** Capitalizes only an all-lower-case label, which leaves a name such as "iPad" as typed. */
function normalizeLabel(text: string): string {
  const label = text.trim().replace(/\s+/g, ' ');
  return label === label.toLowerCase() ? label.charAt(0).toUpperCase() + label.slice(1) : label;
}

/** Appends each comma-separated label of `text` that `items` lacks, ignoring case and spacing. */
export function addPackItems(items: PackItem[], text: string): PackItem[] {
  const newItems = [...items];
  for (const part of text.split(',')) {
    const label = normalizeLabel(part);
    const isListed = newItems.some((item) => item.label.toLowerCase() === label.toLowerCase());
    if (label !== '' && !isListed) {
      newItems.push({ label, done: false });
    }
  }
  return newItems;
}

export function setPackItemDone(round: Round, itemIndex: number, done: boolean, now: Date): Round {
  const packing = round.packing.map((item, index) =>
    index === itemIndex ? { ...item, done } : item,
  );
  return updateFields(round, { packing }, now);
}
