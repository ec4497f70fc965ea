import type { ShareSheet } from '@wildland/app/src/services/ShareSheet';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache, because on Android the receiver reads it after the sheet closes.
    const file = new File(Paths.cache, 'exports', name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
};
