import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { GUIDES_DIRECTORY } from '../src/paths';
import { createTestUser, startTestServer } from './support';

const server = await startTestServer();
const user = await createTestUser(server);
const { videoUrl } = (await user.request('GET', '/videos/the-ladder-drill')).body;
const videoBytes = await readFile(join(GUIDES_DIRECTORY, 'the-ladder-drill.mp4'));
const videoSize = videoBytes.length;

async function fetchVideo(range?: string) {
  const response = await fetch(server.url + videoUrl, { headers: range ? { Range: range } : {} });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
}

describe('a signed video URL', () => {
  it('serves the whole video with no access token', async () => {
    const { headers, bytes } = await fetchVideo();

    expect(headers).toMatchObject({ 'content-type': 'video/mp4', 'accept-ranges': 'bytes' });
    expect(bytes.equals(videoBytes)).toBe(true);
  });

  it.each([
    { range: '0-1', start: 0, end: 1 },
    { range: '-500', start: videoSize - 500, end: videoSize - 1 },
    { range: '1000-', start: 1000, end: videoSize - 1 },
    { range: '1000-999999999', start: 1000, end: videoSize - 1 },
  ])('serves the range $range', async ({ range, start, end }) => {
    const { status, headers, bytes } = await fetchVideo(`bytes=${range}`);

    expect(status).toBe(206);
    expect(headers['content-range']).toBe(`bytes ${start}-${end}/${videoSize}`);
    expect(bytes.equals(videoBytes.subarray(start, end + 1))).toBe(true);
  });

  it('returns 416 for a range that starts past the end', async () => {
    const { status, headers } = await fetchVideo(`bytes=${videoSize}-`);

    expect(status).toBe(416);
    expect(headers['content-range']).toBe(`bytes */${videoSize}`);
  });

  it('keeps the video out of shared caches', async () => {
    const { headers } = await fetchVideo('bytes=0-1');

    expect(headers['cache-control']).toBe('private, max-age=86400');
  });
});

describe('the video of a locked guide', async () => {
  const expiredClaims = { audience: 'guide-video', subject: 'plan-for-bogey', ttlSeconds: -1 };

  it.each([
    ['no token', ''],
    ['the token of a free guide', new URL(videoUrl, server.url).search],
    ['an access token', `?token=${user.accessToken}`],
    ['an expired token', `?token=${await server.tokenSigner.sign(expiredClaims)}`],
  ])('returns 403 for %s', async (_description, query) => {
    const response = await user.request('GET', `/videos/plan-for-bogey/video.mp4${query}`);

    expect(response.status).toBe(403);
  });
});

describe('a poster URL', () => {
  it('serves the poster of a locked guide with no access token', async () => {
    const { posterUrl } = (await user.request('GET', '/videos/plan-for-bogey')).body;

    const response = await server.request('GET', posterUrl);

    expect(response.headers.get('Content-Type')).toBe('image/webp');
  });

  it('returns 404 for an ID outside the catalogue', async () => {
    const response = await server.request(
      'GET',
      '/videos/..%2Fguides%2Fplan-for-bogey/poster.webp',
    );

    expect(response.status).toBe(404);
  });
});
