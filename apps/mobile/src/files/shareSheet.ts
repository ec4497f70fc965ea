import type { ShareSheet } from '@wildland/app/src/services/ShareSheet';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { writeExportFile } from './writeExportFile';

export const shareSheet: ShareSheet = {
  async shareFile(file) {
    await shareAsync(writeExportFile(file), { mimeType: file.mimeType, dialogTitle: file.name });
  },

  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
};
