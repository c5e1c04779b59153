import type { Dependencies } from '../dependencies';
import { createRateLimiter } from '../http/rate-limiter';
import { isAbandoned, isUnanswered, markConnectionsSeen, unbindConnection } from './call-queries';
import { acceptCall, relaySignal, resumeCall } from './connect-call';
import { endCall, endCallsBetween, endExpiredCalls } from './end-call';
import { replayRing, ringCall } from './ring-call';

const EXPIRY_CHECK_INTERVAL_MS = 1000;
const RING_RATE_LIMIT = { name: 'call_ring', limit: 20, windowSeconds: 300 };

export interface CallSignalling {
  stop(): Promise<void>;
}

/** Handles the `call:*` events, and ends expired calls until `stop` is called. */
export function startCallSignalling(dependencies: Dependencies): CallSignalling {
  const { db, pool, realtime, logger } = dependencies;
  const ringRateLimiter = createRateLimiter(pool, RING_RATE_LIMIT);
  /** The open sockets on this instance that may be in a call. */
  const connectionIds = new Set<string>();

  realtime.onClientEvent('call:ring', async (connection, event) => {
    await ringRateLimiter.consume(connection.userId);
    connectionIds.add(connection.id);
    await ringCall(dependencies, connection, event);
  });
  realtime.onClientEvent('call:accept', async (connection, { callId }) => {
    connectionIds.add(connection.id);
    await acceptCall(dependencies, connection, callId);
  });
  realtime.onClientEvent('call:resume', async (connection, { callId }) => {
    connectionIds.add(connection.id);
    await resumeCall(dependencies, connection, callId);
  });
  realtime.onClientEvent('call:signal', (connection, event) => relaySignal(db, connection, event));
  realtime.onClientEvent('call:end', (connection, event) =>
    endCall(dependencies, connection, event),
  );
  realtime.onClientEvent('call:check', (connection) => replayRing(dependencies, connection));
  realtime.onContactEnded((userId, otherUserId) =>
    endCallsBetween(dependencies, userId, otherUserId),
  );
  realtime.onConnectionClosed(async (connection) => {
    if (connectionIds.delete(connection.id)) {
      await unbindConnection(db, connection.id);
    }
  });

  /** The deadlines are in PostgreSQL, so any instance enforces them, also after a restart. */
  async function checkExpiry(): Promise<void> {
    await markConnectionsSeen(db, [...connectionIds]);
    await endExpiredCalls(dependencies, isUnanswered, 'missed');
    await endExpiredCalls(dependencies, isAbandoned, 'failed');
  }

  let runningCheck: Promise<void> | null = null;
  const timer = setInterval(() => {
    runningCheck ??= checkExpiry()
      .catch((error: unknown) => logger.warn({ err: error }, 'call expiry check failed'))
      .finally(() => {
        runningCheck = null;
      });
  }, EXPIRY_CHECK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await runningCheck;
    },
  };
}
