import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTestUser, startTestServer } from './support';
import { createTestImage, uploadAvatar } from './support/media';

const server = await startTestServer();

/** Uploads `bytes` for a new user, and returns the image that the server then serves. */
async function convertAvatar(bytes: Buffer) {
  const { body } = await uploadAvatar(await createTestUser(server), bytes);
  const response = await fetch(server.url + body.url);
  return sharp(await response.arrayBuffer());
}

describe('POST /media', () => {
  it('sets the avatar of the caller to the returned URL', async () => {
    const user = await createTestUser(server);

    const response = await uploadAvatar(user);

    expect(response.status).toBe(201);
    expect((await user.request('GET', '/me')).body.avatarUrl).toBe(response.body.url);
  });

  it.each(['jpeg', 'png', 'webp', 'gif'] as const)(
    'turns a %s into a 512 px square',
    async (format) => {
      const avatar = await convertAvatar(
        await createTestImage(800, 600).toFormat(format).toBuffer(),
      );

      expect(await avatar.metadata()).toMatchObject({ format: 'webp', width: 512, height: 512 });
    },
  );

  it('turns a photo upright by its EXIF orientation', async () => {
    const whiteLeftHalf = await createTestImage(32, 64, 'white').png().toBuffer();
    const sidewaysPhoto = await createTestImage(64, 64, 'black')
      .composite([{ input: whiteLeftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const avatar = await convertAvatar(sidewaysPhoto);

    const topRight = avatar.extract({ left: 500, top: 10, width: 1, height: 1 });
    const [brightness] = await topRight.threshold().raw().toBuffer();
    expect(brightness).toBe(255);
  });

  it('strips the location from a photo', async () => {
    const photo = createTestImage().withExif({ IFD3: { GPSLatitude: '56/1 20/1 35/1' } });

    const avatar = await convertAvatar(await photo.jpeg().toBuffer());

    expect((await avatar.metadata()).exif).toBeUndefined();
  });

  it('stops serving a replaced avatar', async () => {
    const user = await createTestUser(server);
    const first = await uploadAvatar(user);

    await uploadAvatar(user);

    expect((await server.request('GET', first.body.url)).status).toBe(404);
  });

  it.each([
    ['text', 'not an image'],
    ['an empty file', ''],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('returns 400 for %s', async (_description, content) => {
    const response = await uploadAvatar(await createTestUser(server), Buffer.from(content));

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_image' } } });
  });

  it('keeps the avatar when a new upload is refused', async () => {
    const user = await createTestUser(server);
    const { body } = await uploadAvatar(user);

    await uploadAvatar(user, Buffer.from('not an image'));

    expect((await server.request('GET', body.url)).status).toBe(200);
  });

  it('names the missing file field', async () => {
    const user = await createTestUser(server);

    const response = await user.request('POST', '/media', {});

    expect(response.body.error.message).toBe('file: Expected a file in this multipart field');
  });

  it('returns 413 for a small file of more than 64 megapixels', async () => {
    const photo = await createTestImage(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await uploadAvatar(await createTestUser(server), photo);

    expect(response.status).toBe(413);
  });

  it('returns 413 for a file over 20 MB', async () => {
    const user = await createTestUser(server);

    const response = await uploadAvatar(user, Buffer.alloc(21 * 1024 * 1024));

    expect(response.status).toBe(413);
    expect(response.body.error.message).toBe('That photo is too large. Choose one under 20 MB.');
  });
});
