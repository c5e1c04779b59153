import { z } from 'zod';
import { createTextSchema, idSchema } from '../field-schemas';
import { publicationSchema } from '../records/publication';
import { EPOCH_TIMESTAMP, timestampSchema, timeZoneSchema } from '../time';

export const MIN_STROKE_COUNT = 1;
export const MAX_STROKE_COUNT = 15;
export const REGULATION_PUTT_COUNT = 2;
export const HOLES_PER_NINE = 9;
export const FULL_ROUND_HOLE_COUNT = 18;
export const MAX_PACK_ITEM_COUNT = 50;
export const PARS = [3, 4, 5] as const;
export const DEFAULT_PAR = 4;
/** In the order that a round passes through them. */
export const ROUND_STAGES = ['booked', 'preparing', 'played', 'reviewed'] as const;

export const COURSE_RATING_MESSAGE = 'Enter a rating from 45 to 90, like 71.5';
export const SLOPE_RATING_MESSAGE = 'Enter a slope from 55 to 155';

export const parSchema = z.literal(PARS);
export const courseSchema = createTextSchema(80, 'Enter the course');
export const holeCountSchema = z.literal([HOLES_PER_NINE, FULL_ROUND_HOLE_COUNT]);
export const firstHoleNumberSchema = z.literal([1, 10]);
export const courseRatingSchema = z.number(COURSE_RATING_MESSAGE).min(45).max(90).nullable();
export const slopeRatingSchema = z.int(SLOPE_RATING_MESSAGE).min(55).max(155).nullable();

export const packItemSchema = z.object({
  label: createTextSchema(40, 'Name the item'),
  done: z.boolean(),
});
export const packingSchema = z
  .array(packItemSchema)
  .max(MAX_PACK_ITEM_COUNT, `A packing list holds up to ${MAX_PACK_ITEM_COUNT} items`);

/** `updatedAt` covers `strokes`, `putts` and `teeClubId`; `parUpdatedAt` covers `par`. */
const holeScoreSchema = z
  .object({
    number: z.int().min(1).max(FULL_ROUND_HOLE_COUNT),
    par: parSchema,
    parUpdatedAt: timestampSchema.default(EPOCH_TIMESTAMP),
    strokes: z.int().min(MIN_STROKE_COUNT).max(MAX_STROKE_COUNT).nullable().default(null),
    putts: z.int().min(0).nullable().default(null),
    teeClubId: idSchema.nullable().default(null),
    updatedAt: timestampSchema,
  })
  .refine((hole) => hole.putts === null || (hole.strokes !== null && hole.putts <= hole.strokes), {
    path: ['putts'],
    error: 'Putts can’t be more than strokes',
  });

/** `updatedAt` covers every field except `stage`, the holes and the publication fields. */
export const roundRecordSchema = z
  .object({
    course: courseSchema,
    teeTime: timestampSchema,
    timeZone: timeZoneSchema,
    holeCount: holeCountSchema,
    firstHoleNumber: firstHoleNumberSchema.default(1),
    courseRating: courseRatingSchema.default(null),
    slopeRating: slopeRatingSchema.default(null),
    stage: z.enum(ROUND_STAGES),
    packing: packingSchema,
    updatedAt: timestampSchema,
    ...publicationSchema.shape,
    holes: z.array(holeScoreSchema).max(FULL_ROUND_HOLE_COUNT),
    /** Holes 10 to 18 of a round shortened to nine. A merge still needs their timestamps. */
    removedHoles: z.array(holeScoreSchema).max(HOLES_PER_NINE).default([]),
  })
  .refine((round) => round.holes.length === round.holeCount, {
    path: ['holes'],
    error: 'holes must have holeCount entries',
  })
  .refine(
    (round) =>
      [...round.holes, ...round.removedHoles].every((hole, index) => hole.number === index + 1),
    { path: ['holes'], error: 'holes must be numbered from 1, in order' },
  )
  .refine(
    ({ removedHoles }) =>
      removedHoles.length % HOLES_PER_NINE === 0 &&
      removedHoles.every((hole) => hole.strokes === null),
    { path: ['removedHoles'], error: 'removedHoles must be empty or nine holes without strokes' },
  );

export type Par = z.infer<typeof parSchema>;
export type HoleCount = z.infer<typeof holeCountSchema>;
export type PackItem = z.infer<typeof packItemSchema>;
export type HoleScore = z.infer<typeof holeScoreSchema>;
export type HoleResult = Pick<HoleScore, 'number' | 'par' | 'strokes' | 'putts'>;
export type RoundRecord = z.infer<typeof roundRecordSchema>;
export type RoundStage = RoundRecord['stage'];
export type Round = RoundRecord & { id: string };
