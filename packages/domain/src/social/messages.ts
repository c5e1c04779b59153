import { z } from 'zod';
import { createTextSchema, idSchema } from '../field-schemas';
import { timestampSchema } from '../time';

export const MAX_MESSAGE_LENGTH = 2000;
export const CALL_OUTCOMES = ['missed', 'declined', 'ended'] as const;

/** The client generates `id`, so that a retry returns the existing message. */
export const sendMessageRequestSchema = z.object({
  id: idSchema,
  text: createTextSchema(MAX_MESSAGE_LENGTH, 'Write a message first'),
});

/** Marks every received message up to and including `messageId` as read. */
export const markReadRequestSchema = z.object({ messageId: idSchema });

const messageFieldsSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  senderId: idSchema,
  /** Strictly increasing within a thread. */
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});

/** `text` is empty when a moderator has set `hidden`. */
const textMessageSchema = messageFieldsSchema.extend({
  kind: z.literal('text'),
  text: z.string(),
  hidden: z.boolean(),
});

/** `senderId` is the caller. `durationSeconds` is 0 unless `outcome` is `ended`. */
const callMessageSchema = messageFieldsSchema.extend({
  kind: z.literal('call'),
  outcome: z.enum(CALL_OUTCOMES),
  durationSeconds: z.int(),
});

export const messageSchema = z.discriminatedUnion('kind', [textMessageSchema, callMessageSchema]);

export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;
export type Message = z.infer<typeof messageSchema>;
export type TextMessage = z.infer<typeof textMessageSchema>;
export type CallMessage = z.infer<typeof callMessageSchema>;
export type CallOutcome = CallMessage['outcome'];
