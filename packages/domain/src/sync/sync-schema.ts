import { z } from 'zod';
import { clubRecordSchema } from '../clubs/club-schema';
import { idSchema } from '../field-schemas';
import { issueRecordSchema } from '../issues/issue-schema';
import { practiceRecordSchema } from '../practice/practice-schema';
import { roundRecordSchema } from '../rounds/round-schema';
import { timestampSchema } from '../time';

export const RECORD_TYPES = ['round', 'practice', 'club', 'issue'] as const;
/** The most changes in one request, and in one response. */
export const SYNC_PAGE_SIZE = 200;
/** The most records that the server stores for one account, tombstones included. */
export const MAX_RECORD_COUNT = 50_000;

const recordKeySchema = z.object({ type: z.enum(RECORD_TYPES), id: idSchema });
const deletionSchema = recordKeySchema.extend({ deletedAt: timestampSchema });
const recordChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('round'), id: idSchema, record: roundRecordSchema }),
  z.object({ type: z.literal('practice'), id: idSchema, record: practiceRecordSchema }),
  z.object({ type: z.literal('club'), id: idSchema, record: clubRecordSchema }),
  z.object({ type: z.literal('issue'), id: idSchema, record: issueRecordSchema }),
]);

/** Only what a rejection needs to name the change. `parseSyncChange` validates the rest. */
const unvalidatedChangeSchema = z.looseObject({ type: z.string().max(64), id: z.string().max(64) });

export const syncRequestSchema = z.object({
  cursor: z.int().min(0),
  /** From the last response. The server uses it to detect that it has lost writes. */
  accountVersion: z.int().min(0).optional(),
  changes: z.array(unvalidatedChangeSchema).max(SYNC_PAGE_SIZE),
});

export type RecordKey = z.infer<typeof recordKeySchema>;
export type RecordType = RecordKey['type'];
export type Deletion = z.infer<typeof deletionSchema>;
export type RecordChange = z.infer<typeof recordChangeSchema>;
export type SyncChange = RecordChange | Deletion;
export type UnvalidatedChange = z.infer<typeof unvalidatedChangeSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
/** `path` names the invalid field, for example "record.holes.3.putts". */
export type SyncRejection = { type: string; id: string; path: string; message: string };
export type SyncResponse = {
  cursor: number;
  /** The version of the account's latest write. It is above `cursor` while `hasMore` is true. */
  accountVersion: number;
  hasMore: boolean;
  changes: SyncChange[];
  rejected: SyncRejection[];
  points: number;
};

export function isDeletion(change: SyncChange): change is Deletion {
  return 'deletedAt' in change;
}

/** Validates one change alone, so that an invalid change does not block the others. */
export function parseSyncChange(
  input: UnvalidatedChange,
): { change: SyncChange } | { rejection: SyncRejection } {
  const schema = 'deletedAt' in input ? deletionSchema : recordChangeSchema;
  const result = schema.safeParse(input);
  if (result.success) {
    return { change: result.data };
  }
  const [firstIssue] = result.error.issues;
  return {
    rejection: {
      type: input.type,
      id: input.id,
      path: firstIssue?.path.join('.') ?? '',
      message: firstIssue?.message ?? result.error.message,
    },
  };
}
