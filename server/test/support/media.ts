import sharp, { type Sharp } from 'sharp';

import type { TestResponse } from './http';
import type { TestUser } from './users';

export function createTestImage(width = 64, height = 64, background = 'green'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Sends `bytes`, or a small JPEG, to `POST /media`. */
export async function uploadAvatar(user: TestUser, bytes?: Buffer): Promise<TestResponse> {
  const content = bytes ?? (await createTestImage().jpeg().toBuffer());
  const form = new FormData();
  form.set('file', new File([content], 'photo.jpg', { type: 'image/jpeg' }));
  return user.request('POST', '/media', form);
}
