import { z } from 'zod';
import { createTextSchema, idSchema } from '../field-schemas';
import { EPOCH_TIMESTAMP, timestampSchema } from '../time';

export const ISSUE_CATEGORIES = ['putting', 'tee', 'approach', 'short_game', 'other'] as const;
export const ISSUE_STAGES = ['found', 'in_practice', 'overcome'] as const;

export const issueFormSchema = z.object({
  title: createTextSchema(80, 'Name the issue'),
  category: z.enum(ISSUE_CATEGORIES),
});

export const issueRecordSchema = issueFormSchema.extend({
  sourceRoundId: idSchema.nullable().default(null),
  stage: z.enum(ISSUE_STAGES),
  overcomeAt: timestampSchema.nullable().default(null),
  createdAt: timestampSchema.default(EPOCH_TIMESTAMP),
  updatedAt: timestampSchema,
});

export type IssueFields = z.infer<typeof issueFormSchema>;
export type IssueRecord = z.infer<typeof issueRecordSchema>;
export type IssueCategory = IssueRecord['category'];
export type IssueStage = IssueRecord['stage'];
export type Issue = IssueRecord & { id: string };
export type NewIssue = IssueFields & Pick<Issue, 'sourceRoundId'>;
