import { z } from 'zod';
import { createIntegerInputSchema, createTextSchema, idSchema } from '../field-schemas';
import { INITIAL_PUBLICATION, publicationSchema } from '../records/publication';
import { calendarDateSchema, timestampSchema } from '../time';
import { costInputSchema, costSchema, currencySchema } from './cost';

const MINUTES_MESSAGE = 'Enter whole minutes, from 1 to 600';
const BALLS_MESSAGE = 'Enter a whole number from 0 to 2,000';

const minutesSchema = z.int(MINUTES_MESSAGE).min(1).max(600);
const ballsSchema = z.int(BALLS_MESSAGE).min(0).max(2000);
const notesSchema = createTextSchema(2000);

export const practiceRecordSchema = z.object({
  date: calendarDateSchema,
  minutes: minutesSchema,
  balls: ballsSchema,
  cost: costSchema,
  currency: currencySchema,
  issueId: idSchema.nullable().default(null),
  notes: notesSchema.default(''),
  updatedAt: timestampSchema,
  ...publicationSchema.shape,
});

export const practiceFormSchema = z.object({
  date: calendarDateSchema,
  minutes: createIntegerInputSchema(MINUTES_MESSAGE).pipe(minutesSchema),
  balls: createIntegerInputSchema(BALLS_MESSAGE)
    .transform((balls) => balls ?? 0)
    .pipe(ballsSchema),
  cost: costInputSchema,
  currency: currencySchema,
  issueId: idSchema.nullable(),
  notes: notesSchema,
});

export type PracticeRecord = z.infer<typeof practiceRecordSchema>;
export type PracticeSession = PracticeRecord & { id: string };
export type PracticeFormInput = z.input<typeof practiceFormSchema>;
export type PracticeFields = z.output<typeof practiceFormSchema>;

export function createPracticeSession(
  id: string,
  fields: PracticeFields,
  now: Date,
): PracticeSession {
  return { id, ...fields, updatedAt: now.toISOString(), ...INITIAL_PUBLICATION };
}
