/** The application's WebSocket close codes: 4000 plus the matching HTTP status. */
export const SOCKET_CLOSE_CODES = {
  /** The token is missing, invalid or expired. The client refreshes it and reconnects. */
  unauthorized: 4401,
  /** The account was deleted or suspended, or its password was reset. */
  forbidden: 4403,
  /** The client exceeded the event rate limit. It reconnects with backoff. */
  rateLimited: 4429,
} as const;
