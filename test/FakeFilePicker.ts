import type { FilePicker, SourceFile } from '@wildland/app/src/services/FilePicker';

export function buildSourceFile(name: string, content: string | Uint8Array): SourceFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export class FakeFilePicker implements FilePicker {
  /** The file that the user picks next; null cancels the picker. */
  nextFile: SourceFile | null = null;
  private readonly listeners = new Set<(files: SourceFile[]) => void>();

  pickFile = async () => this.nextFile;

  subscribeToIncomingFiles = (listener: (files: SourceFile[]) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitIncomingFiles(...files: SourceFile[]) {
    for (const listener of this.listeners) listener(files);
  }
}
