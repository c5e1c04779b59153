import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

/** A smaller body fits in TCP's first flight of packets, so compressing it saves no round trip. */
const MIN_COMPRESSED_LENGTH = 8 * 1024;

const compressText = promisify(gzip);

/** Like `c.json`, but gzips a large body. Hono's `compress` would stream small ones too. */
export async function createCompressedJson(c: Context, value: object): Promise<Response> {
  const text = JSON.stringify(value);
  const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' };
  const encoding = accepts(c, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  if (encoding !== 'gzip' || text.length < MIN_COMPRESSED_LENGTH) {
    return c.body(text, 200, headers);
  }
  return c.body(await compressText(text), 200, { ...headers, 'Content-Encoding': 'gzip' });
}
