import { z } from 'zod';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export const idSchema = z.uuid().toLowerCase();

/** Trimmed user text. The text may be empty unless `requiredMessage` is given. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'This has a character that we can’t save',
    );
  return requiredMessage === undefined ? schema : schema.min(1, requiredMessage);
}

/** Typed text to an integer, or to null when blank. Accepts "1,000", "1.000" and "1 000". */
export function createIntegerInputSchema(message: string): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .regex(/^(\d*|[1-9]\d{0,2}([\s,.]\d{3})+)$/, message)
    .transform((text) => (text === '' ? null : Number(text.replace(/\D/g, ''))));
}

/** Typed text to a number with at most one decimal, or to null when blank. Accepts "10,5°". */
export function createDecimalInputSchema(message: string): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .regex(/^(\d+([.,]\d?0*)?\s*°?)?$/, message)
    .transform((text) => (text === '' ? null : Number.parseFloat(text.replace(',', '.'))));
}
