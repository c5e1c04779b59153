import { z } from 'zod';
import { ISSUE_CATEGORIES } from '../issues/issue-schema';

export const GUIDE_CATEGORIES = [
  'scoring',
  'putting',
  'range',
  'club_choice',
  'preparation',
] as const;

/** One entry of the catalogue. */
export const guideEntrySchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/),
  title: z.string(),
  summary: z.string(),
  category: z.enum(GUIDE_CATEGORIES),
  free: z.boolean(),
  durationSeconds: z.number().positive(),
  /** The tone of the artwork: text on a dark poster must be light. */
  posterTone: z.enum(['dark', 'light']),
  /** The colour of the poster below its artwork. */
  posterColor: z.string().regex(/^#[0-9A-F]{6}$/),
  /** The issues that the guide helps with. */
  issueCategories: z.array(z.enum(ISSUE_CATEGORIES)),
  /** The size of one session of the guide's drill. */
  practice: z.object({ minutes: z.int(), balls: z.int() }),
});

export type GuideEntry = z.infer<typeof guideEntrySchema>;
export type GuideCategory = GuideEntry['category'];

/** An item of `GET /videos`. A free guide is always unlocked. URLs are relative to the API address. */
export type GuideVideo = GuideEntry & { cost: number; isUnlocked: boolean; posterUrl: string };

/** `GET /videos/:id`. Both fields are null while locked. `videoUrl` is signed for 24 hours. */
export type GuideVideoDetail = GuideVideo & {
  videoUrl: string | null;
  bodyMarkdown: string | null;
};

/** `POST /videos/:id/unlock`. `points` is the balance after the unlock. */
export type UnlockResponse = { videoId: string; unlockedAt: string; points: number };
