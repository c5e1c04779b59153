import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { EXPORT_DIRECTORY_NAME } from '@/lib/device/native-cached-files';
import type { Sharing } from '@/lib/device/sharing';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsvFile({ fileName, content }) {
    // The file stays in the cache, because an Android app may read it after shareAsync resolves.
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
