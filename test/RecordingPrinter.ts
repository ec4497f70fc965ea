import type { Printer } from '@wildland/app/src/services/Printer';
import type { SharedFile } from '@wildland/app/src/services/ShareSheet';

export class RecordingPrinter implements Printer {
  readonly printedFiles: SharedFile[] = [];

  printPdf = async (file: SharedFile) => void this.printedFiles.push(file);
}
