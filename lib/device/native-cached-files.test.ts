import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { deleteNativeCachedFiles } from '@/lib/device/native-cached-files';
import { nativeSharing } from '@/lib/device/native-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

it('deletes an exported file', async () => {
  await nativeSharing.shareCsvFile({ fileName: 'rounds.csv', content: 'a,b' });
  const [[uri]] = jest.mocked(shareAsync).mock.calls;

  await deleteNativeCachedFiles();

  expect(new File(uri).exists).toBe(false);
});

it('deletes the downloaded images', async () => {
  await deleteNativeCachedFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
