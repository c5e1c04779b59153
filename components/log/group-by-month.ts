import type { ListSection } from '@/components/ui/sectioned-list';
import { formatCalendarDate } from '@/lib/format/dates';

/** Groups `items` by the month of their `YYYY-MM-DD` date, keeping their order. */
export function groupByMonth<Item extends { date: string }>(items: Item[]): ListSection<Item>[] {
  const sectionsByMonth = new Map<string, ListSection<Item>>();
  for (const item of items) {
    const month = item.date.slice(0, 'YYYY-MM'.length);
    const section = sectionsByMonth.get(month) ?? {
      title: formatCalendarDate(item.date, 'monthYear'),
      items: [],
    };
    section.items.push(item);
    sectionsByMonth.set(month, section);
  }
  return [...sectionsByMonth.values()];
}
