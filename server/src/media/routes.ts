import { Hono } from 'hono';
import { z } from 'zod';

import { getAvatarUrl } from '../account/profile';
import type { UserEnv } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { requireFound } from '../http/errors';
import { createRateLimiter } from '../http/rate-limiter';
import { validateInput, validateIdParam } from '../http/validation';
import { AVATAR_CONTENT_TYPE, createAvatarImage, findAvatarImage, saveAvatar } from './service';

const UPLOAD_LIMIT = { name: 'media_upload', limit: 60, windowSeconds: 60 * 60 };

const uploadSchema = z.object({ file: z.file('Expected a file in this multipart field') });

export function createMediaUploadRoutes({ pool }: Dependencies): Hono<UserEnv> {
  const uploadLimiter = createRateLimiter(pool, UPLOAD_LIMIT);

  return new Hono<UserEnv>().post('/media', validateInput('form', uploadSchema), async (c) => {
    await uploadLimiter.consume(c.var.userId);
    const image = await createAvatarImage(c.req.valid('form').file);
    const avatarId = await saveAvatar(pool, c.var.userId, image);
    return c.json({ url: getAvatarUrl(avatarId) }, 201);
  });
}

/** Image views send no token. The random ID is known only to those who were shown the profile. */
export function createMediaFileRoutes({ db }: Dependencies): Hono {
  return new Hono().get('/media/:id', validateIdParam, async (c) => {
    const image = requireFound(await findAvatarImage(db, c.req.valid('param').id));
    return c.body(new Uint8Array(image), 200, {
      'Content-Type': AVATAR_CONTENT_TYPE,
      'Cache-Control': 'private, max-age=31536000, immutable',
    });
  });
}
