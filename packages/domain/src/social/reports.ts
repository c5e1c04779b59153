import { z } from 'zod';
import { createTextSchema, idSchema } from '../field-schemas';

export const REPORT_TARGET_TYPES = ['post', 'profile', 'message'] as const;
export const REPORT_REASONS = [
  'spam',
  'harassment',
  'offensive',
  'impersonation',
  'other',
] as const;
export const MAX_REPORT_NOTE_LENGTH = 500;

export const createReportRequestSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  note: createTextSchema(MAX_REPORT_NOTE_LENGTH).default(''),
});

export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;
export type ReportTargetType = CreateReportRequest['targetType'];
export type ReportReason = CreateReportRequest['reason'];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  harassment: 'Bullying or harassment',
  offensive: 'Offensive or explicit',
  impersonation: 'Pretending to be someone else',
  other: 'Something else',
};
