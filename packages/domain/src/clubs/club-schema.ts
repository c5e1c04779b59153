import { z } from 'zod';
import { createDecimalInputSchema, createTextSchema } from '../field-schemas';
import { timestampSchema } from '../time';

/** From the longest club to the shortest. */
export const CLUB_TYPES = ['driver', 'wood', 'hybrid', 'iron', 'wedge', 'putter'] as const;
/** The limit in the Rules of Golf. More active clubs give a warning, never an error. */
export const MAX_ACTIVE_CLUB_COUNT = 14;

const LOFT_MESSAGE = 'Enter a loft from 0 to 80 degrees, like 10.5';

const clubNameSchema = createTextSchema(40, 'Name the club');
const clubTypeSchema = z.enum(CLUB_TYPES);
const loftSchema = z.number(LOFT_MESSAGE).min(0).max(80).nullable();

export const clubRecordSchema = z.object({
  name: clubNameSchema,
  type: clubTypeSchema,
  loft: loftSchema.default(null),
  active: z.boolean().default(true),
  updatedAt: timestampSchema,
});

export const clubFormSchema = z.object({
  name: clubNameSchema,
  type: clubTypeSchema,
  loft: createDecimalInputSchema(LOFT_MESSAGE).pipe(loftSchema),
});

export type ClubRecord = z.infer<typeof clubRecordSchema>;
export type ClubType = ClubRecord['type'];
export type Club = ClubRecord & { id: string };
export type ClubFormInput = z.input<typeof clubFormSchema>;
export type ClubFields = z.output<typeof clubFormSchema>;

export function createClub(id: string, fields: ClubFields, now: Date): Club {
  return { id, ...fields, active: true, updatedAt: now.toISOString() };
}
