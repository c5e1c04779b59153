import { minutesInHour } from 'date-fns/constants';

// Constructing a formatter takes far longer than using one.
const formattersByCurrency = new Map<string, Intl.NumberFormat>();

/** Returns "45 min", "2 h" or "2 h 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats the decimal string `cost` in the device's locale, such as "$12.50". */
export function formatCost(cost: string, currency: string): string {
  let formatter = formattersByCurrency.get(currency);
  if (formatter === undefined) {
    formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency });
    formattersByCurrency.set(currency, formatter);
  }
  return formatter.format(Number(cost));
}
