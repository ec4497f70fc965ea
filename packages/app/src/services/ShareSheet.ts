export interface SharedFile {
  /** The file name with its extension. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareSheet {
  /** Opens the share sheet on a phone, and downloads the file on a desktop computer. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the share sheet on a phone, and copies `text` on a desktop computer. */
  shareText: (text: string) => Promise<'shared' | 'copied'>;
}
