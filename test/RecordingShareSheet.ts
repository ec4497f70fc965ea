import type { SharedFile, ShareSheet } from '@wildland/app/src/services/ShareSheet';

export class RecordingShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  shareFile = async (file: SharedFile) => void this.sharedFiles.push(file);

  shareText = async (text: string) => {
    this.sharedTexts.push(text);
    return 'shared' as const;
  };
}
