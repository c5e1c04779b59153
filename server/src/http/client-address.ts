import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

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

/** Returns the /64 prefix of an IPv6 `address`, which one client holds, or else `address` itself. */
export function getClientNetwork(address: string): string {
  const isMappedIpv4 = address.includes('.');
  if (!isIPv6(address) || isMappedIpv4) {
    return address;
  }
  return expandIPv6(address).split(':').slice(0, 4).join(':');
}
