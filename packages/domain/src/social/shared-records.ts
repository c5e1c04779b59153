import { z } from 'zod';
import { idSchema } from '../field-schemas';
import type { SharedContent } from '../records/shared-content';
import type { SocialProfile } from './profiles';

export const SHARED_RECORD_TYPES = ['round', 'practice'] as const;

export const sharedRecordKeySchema = z.object({ type: z.enum(SHARED_RECORD_TYPES), id: idSchema });

/** `ownerId` limits the feed to the records of one profile. */
export const feedQuerySchema = z.object({
  scope: z.enum(['everyone', 'following']).default('everyone'),
  ownerId: idSchema.optional(),
});

export type SharedRecordKey = z.infer<typeof sharedRecordKeySchema>;
export type SharedRecordType = SharedRecordKey['type'];
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type FeedScope = FeedQuery['scope'];

export type SharedRecord = SharedContent & {
  id: string;
  owner: SocialProfile;
  approvedAt: string;
  postCount: number;
};
