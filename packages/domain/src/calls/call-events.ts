import { z } from 'zod';
import { idSchema } from '../field-schemas';
import type { ProfileSummary } from '../social/profiles';
import { sharedRecordKeySchema, type SharedRecord } from '../social/shared-records';

/** An unanswered call becomes missed after this long. */
export const RING_TIMEOUT_MS = 30_000;
/** A call fails after this long without media, or without a participant's socket. */
export const CALL_CONNECT_TIMEOUT_MS = 30_000;

export const CALL_END_REASONS = ['hung_up', 'declined', 'failed', 'busy', 'missed'] as const;

const MAX_SDP_LENGTH = 64 * 1024;
const MAX_CANDIDATE_LENGTH = 1024;

const callEndReasonSchema = z.enum(CALL_END_REASONS);

const callerSchema: z.ZodType<ProfileSummary> = z.object({
  id: idSchema,
  displayName: z.string(),
  friendId: z.string(),
  avatarUrl: z.string().nullable(),
});

/** The callee's shared record that a call is about. `course` is null for a practice session. */
const callTopicSchema = sharedRecordKeySchema.extend({
  course: z.string().nullable(),
  date: z.string(),
});

/** A subset of WebRTC's RTCConfiguration. */
const iceConfigurationSchema = z.object({
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
});

const iceCandidateSchema = z.object({
  candidate: z.string().max(MAX_CANDIDATE_LENGTH),
  sdpMid: z.string().max(MAX_CANDIDATE_LENGTH).nullish(),
  sdpMLineIndex: z.int().min(0).max(255).nullish(),
});

/** An answer repeats the `offerNumber` of its offer, so that the caller can drop a stale one. */
const descriptionFields = { offerNumber: z.int().positive(), sdp: z.string().max(MAX_SDP_LENGTH) };

const callSignalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('offer'), ...descriptionFields }),
  z.object({ type: z.literal('answer'), ...descriptionFields }),
  z.object({ type: z.literal('candidate'), candidate: iceCandidateSchema }),
  z.object({ type: z.literal('tracks'), isMuted: z.boolean(), isCameraOff: z.boolean() }),
]);

export const callClientEventSchemas = [
  // The client generates `callId`, so that it can cancel before the server has replied.
  z.object({
    type: z.literal('call:ring'),
    callId: idSchema,
    calleeId: idSchema,
    topic: sharedRecordKeySchema.nullish(),
  }),
  z.object({ type: z.literal('call:accept'), callId: idSchema }),
  z.object({
    type: z.literal('call:end'),
    callId: idSchema,
    reason: callEndReasonSchema.extract(['hung_up', 'declined', 'failed']),
  }),
  z.object({ type: z.literal('call:signal'), callId: idSchema, signal: callSignalSchema }),
  // Moves the sender's side of the call to this socket, and restarts ICE if the call is active.
  z.object({ type: z.literal('call:resume'), callId: idSchema }),
  // Requests the `call:ring` of a call that began before this socket opened.
  z.object({ type: z.literal('call:check') }),
] as const;

export const callServerEventSchemas = [
  z.object({
    type: z.literal('call:ring'),
    callId: idSchema,
    caller: callerSchema,
    topic: callTopicSchema.nullable(),
  }),
  // Sent to the call's two sockets after an accept or a resume. The caller then sends an offer.
  z.object({
    type: z.literal('call:accept'),
    callId: idSchema,
    iceConfiguration: iceConfigurationSchema,
  }),
  // Sent to every socket of the callee after `call:accept`, so that the others stop ringing.
  z.object({ type: z.literal('call:answered'), callId: idSchema }),
  z.object({ type: z.literal('call:end'), callId: idSchema, reason: callEndReasonSchema }),
  z.object({ type: z.literal('call:signal'), callId: idSchema, signal: callSignalSchema }),
] as const;

export type CallRole = 'caller' | 'callee';
export type CallEndReason = z.infer<typeof callEndReasonSchema>;
export type CallTopic = z.infer<typeof callTopicSchema>;
export type CallSignal = z.infer<typeof callSignalSchema>;
export type IceCandidate = z.infer<typeof iceCandidateSchema>;
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

export function getCallTopic(record: SharedRecord): CallTopic {
  const course = record.type === 'round' ? record.content.course : null;
  return { type: record.type, id: record.id, course, date: record.content.date };
}
