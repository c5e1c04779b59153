const integerFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const oneDecimalFormatter = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatInteger(value: number): string {
  return integerFormatter.format(value);
}

/** Returns "90.0". */
export function formatOneDecimal(value: number): string {
  return oneDecimalFormatter.format(value);
}

/** Returns "1 round" or "14 rounds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present, as in "8:40 · 18 holes". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
