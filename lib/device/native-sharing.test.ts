import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from '@/lib/device/native-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function readSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '').text();
}

it('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareText('K7RM 4XQ2');

  expect(share).toHaveBeenCalledWith({ message: 'K7RM 4XQ2' });
});

it('shares a CSV file under its name and type', async () => {
  await nativeSharing.shareCsvFile({ fileName: 'rounds.csv', content: 'a,b' });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/rounds\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('replaces the content of an earlier file with the same name', async () => {
  await nativeSharing.shareCsvFile({ fileName: 'clubs.csv', content: 'Driver,Putter' });

  await nativeSharing.shareCsvFile({ fileName: 'clubs.csv', content: 'Wedge' });

  expect(await readSharedFile()).toBe('Wedge');
});
