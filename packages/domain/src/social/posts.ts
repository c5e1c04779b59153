import { z } from 'zod';
import type { Page } from '../api-responses';
import { createTextSchema, idSchema } from '../field-schemas';
import type { ProfileSummary } from './profiles';

export const MAX_POST_LENGTH = 1000;

/** A request that repeats an `id` returns the existing post. */
export const createPostRequestSchema = z.object({
  id: idSchema.optional(),
  text: createTextSchema(MAX_POST_LENGTH, 'Write a comment first'),
});

export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;

export type BoardPost = {
  id: string;
  author: ProfileSummary;
  text: string;
  createdAt: string;
  /** True for the post's author and for the record's owner. */
  canRemove: boolean;
};

/** Newest first. `postCount` covers every page. */
export type BoardPage = Page<BoardPost> & { postCount: number };
