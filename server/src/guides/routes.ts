import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import type { GuideEntry, GuideVideo, GuideVideoDetail, Page } from '@niblick/domain';
import { Hono, type Context } from 'hono';

import type { UserEnv } from '../auth/middleware';
import type { TokenSigner } from '../auth/token-signer';
import type { Dependencies } from '../dependencies';
import { createCompressedJson } from '../http/compression';
import { ApiError, createNotFoundError, requireFound } from '../http/errors';
import { GUIDES_DIRECTORY } from '../paths';
import { findGuide, GUIDES, toGuideVideo } from './catalogue';
import { findUnlockedIds, unlockGuide } from './service';

const VIDEO_TOKEN_AUDIENCE = 'guide-video';
const VIDEO_URL_TTL_SECONDS = 24 * 60 * 60;

function getGuide(id: string): GuideEntry {
  return requireFound(findGuide(id));
}

function getFilePath(guide: GuideEntry, extension: 'md' | 'mp4' | 'webp'): string {
  return join(GUIDES_DIRECTORY, `${guide.id}.${extension}`);
}

async function signVideoUrl(tokenSigner: TokenSigner, guide: GuideEntry): Promise<string> {
  const token = await tokenSigner.sign({
    audience: VIDEO_TOKEN_AUDIENCE,
    subject: guide.id,
    ttlSeconds: VIDEO_URL_TTL_SECONDS,
  });
  return `/videos/${guide.id}/video.mp4?token=${token}`;
}

/** Streams the file at `path`, or the byte range that the request names. */
async function serveFile(c: Context, path: string, cacheControl: string): Promise<Response> {
  const serve = serveStatic({ path, onFound: () => c.header('Cache-Control', cacheControl) });
  c.header('Accept-Ranges', 'bytes');
  const response = await serve(c, async () => undefined);
  if (!response) {
    throw createNotFoundError();
  }
  return response;
}

export function createGuideRoutes({ db, pool, tokenSigner }: Dependencies): Hono<UserEnv> {
  const routes = new Hono<UserEnv>();

  routes.get('/videos', async (c) => {
    const unlockedIds = await findUnlockedIds(db, c.var.userId);
    const items = GUIDES.map((guide) => toGuideVideo(guide, unlockedIds));
    return createCompressedJson(c, { items, nextCursor: null } satisfies Page<GuideVideo>);
  });

  routes.get('/videos/:id', async (c) => {
    const guide = getGuide(c.req.param('id'));
    const video = toGuideVideo(guide, await findUnlockedIds(db, c.var.userId));
    return c.json({
      ...video,
      videoUrl: video.isUnlocked ? await signVideoUrl(tokenSigner, guide) : null,
      bodyMarkdown: video.isUnlocked ? await readFile(getFilePath(guide, 'md'), 'utf8') : null,
    } satisfies GuideVideoDetail);
  });

  routes.post('/videos/:id/unlock', async (c) => {
    return c.json(await unlockGuide(pool, c.var.userId, getGuide(c.req.param('id'))));
  });

  return routes;
}

/** Native players and image views send no access token, so a video is authorized by its URL. */
export function createGuideFileRoutes({ tokenSigner }: Dependencies): Hono {
  const routes = new Hono();

  routes.get('/videos/:id/poster.webp', (c) => {
    const guide = getGuide(c.req.param('id'));
    return serveFile(c, getFilePath(guide, 'webp'), 'public, max-age=86400');
  });

  routes.get('/videos/:id/video.mp4', async (c) => {
    const guide = getGuide(c.req.param('id'));
    const verified = await tokenSigner.verify(c.req.query('token') ?? '', VIDEO_TOKEN_AUDIENCE);
    if (verified?.subject !== guide.id) {
      throw new ApiError(403, 'forbidden', 'This video link has expired. Open the guide again.');
    }
    return serveFile(c, getFilePath(guide, 'mp4'), `private, max-age=${VIDEO_URL_TTL_SECONDS}`);
  });

  return routes;
}
