import type { Profile } from '@niblick/domain';
import sharp from 'sharp';

import { API_URL, callApi, createTestUser, expect, test } from '../support';
import { chooseAvatarFile, openSettings } from '../support/account';

/** Returns a 12-megapixel portrait photo, stored sideways as cameras do: black above, white below. */
function createPortraitPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 2000, height: 3000, channels: 3, background: 'black' } })
    .extend({ right: 2000, background: 'white' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

test('a chosen photo appears on Home', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openSettings(page);

  await chooseAvatarFile(page, await createPortraitPhoto());

  await expect(page.getByText('Photo updated')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  const avatar = page.getByRole('button', { name: 'Settings' }).locator('img');
  await expect(avatar).toHaveJSProperty('naturalWidth', 512);
});

test('a photo taken in portrait is stored upright', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(user);
  await openSettings(page);

  await chooseAvatarFile(page, await createPortraitPhoto());

  await expect(page.getByText('Photo updated')).toBeVisible();
  const { avatarUrl } = await callApi<Profile>(user, 'GET', '/me');
  const response = await fetch(API_URL + avatarUrl);
  const quadrants = await sharp(await response.arrayBuffer())
    .resize(2, 2)
    .threshold()
    .extractChannel('red')
    .raw()
    .toBuffer();
  expect([...quadrants]).toEqual([0, 0, 255, 255]);
});

test('a file that is not an image gets a clear error', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openSettings(page);

  await chooseAvatarFile(page, Buffer.from('not an image'));

  await expect(page.getByText('We can’t read that photo. Choose another one.')).toBeVisible();
});
