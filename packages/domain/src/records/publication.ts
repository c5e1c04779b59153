import { z } from 'zod';
import { EPOCH_TIMESTAMP, getNextTimestamp, timestampSchema } from '../time';

export const REVIEW_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;

/** The fields of a record that can be published. The server alone sets the two review fields. */
export const publicationSchema = z.object({
  publish: z.boolean().default(false),
  publishUpdatedAt: timestampSchema.default(EPOCH_TIMESTAMP),
  reviewStatus: z.enum(REVIEW_STATUSES).default('none'),
  reviewReason: z.string().nullable().default(null),
});

export type Publication = z.infer<typeof publicationSchema>;
export type ReviewStatus = Publication['reviewStatus'];

export const INITIAL_PUBLICATION: Publication = publicationSchema.parse({});

export function setPublish<Publishable extends Publication>(
  record: Publishable,
  publish: boolean,
  now: Date,
): Publishable {
  if (record.publish === publish) {
    return record;
  }
  return { ...record, publish, publishUpdatedAt: getNextTimestamp(record.publishUpdatedAt, now) };
}
