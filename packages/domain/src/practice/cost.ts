import { z } from 'zod';

const COST_PATTERN = /^\d{1,8}(\.\d{1,2})?$/;
const COST_MESSAGE = 'Enter a cost of 0 or more with up to two decimals, like 12.50';
/** "1,234.50" and "1.234,50". Without the decimals, "1,234" is ambiguous and is refused. */
const GROUPED_COST_PATTERN = /^\d{1,3}((,\d{3})+\.|(\.\d{3})+,)\d{1,2}$/;
const GROUP_SEPARATOR_PATTERN = /[,.](?=\d{3})/g;

/** Converts a decimal string such as "12.5" to 1250, without floating-point arithmetic. */
export function parseHundredths(cost: string): number {
  const [units, fraction = ''] = cost.split('.');
  return Number(`${units}${fraction.padEnd(2, '0')}`);
}

/** Converts 1250 to "12.50". */
export function formatHundredths(hundredths: number): string {
  const digits = String(hundredths).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

function normalizeCostInput(text: string): string {
  let amount = text.replace(/[\s$£€¥₩₹]/g, '');
  if (GROUPED_COST_PATTERN.test(amount)) {
    amount = amount.replace(GROUP_SEPARATOR_PATTERN, '');
  }
  amount = amount.replace(',', '.').replace(/\.$/, '');
  return amount === '' || amount.startsWith('.') ? `0${amount}` : amount;
}

/** A decimal string, normalized to two decimals. */
export const costSchema = z
  .string()
  .regex(COST_PATTERN, { error: COST_MESSAGE, abort: true })
  .overwrite((cost) => formatHundredths(parseHundredths(cost)));

/** A cost as typed: either decimal separator, spaces and a currency symbol. Blank is "0.00". */
export const costInputSchema = z.string().overwrite(normalizeCostInput).pipe(costSchema);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use three letters, like USD');
