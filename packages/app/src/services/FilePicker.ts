/** A file from outside the app. Its size is known before it is read, and it is read only once. */
export interface SourceFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves with null if the user cancels. */
  pickFile: () => Promise<SourceFile | null>;
  /** Reports files from "Open in" or drag and drop. Returns a function that unsubscribes. */
  subscribeToIncomingFiles: (listener: (files: SourceFile[]) => void) => () => void;
}
