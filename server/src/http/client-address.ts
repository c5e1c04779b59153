import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Returns the client's IP address. Each proxy appends its peer to X-Forwarded-For, so only the
 * last `trustedProxyCount` entries are reliable; the client controls the rest.
 */
export function getClientAddress(c: Context, trustedProxyCount: number): string {
  const peerAddress = getConnInfo(c).remote.address ?? 'unknown';
  if (trustedProxyCount === 0) {
    return peerAddress;
  }
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return forwardedAddresses.at(-trustedProxyCount)?.trim() ?? peerAddress;
}
