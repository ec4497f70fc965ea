import type { PageSetup } from '@wildland/core/print/pageSetup';
import type { SharedFile } from './ShareSheet';

export interface Printer {
  /** Opens the system's print dialog. Resolves also when the user cancels it. */
  printPdf: (file: SharedFile, orientation: PageSetup['orientation']) => Promise<void>;
}
