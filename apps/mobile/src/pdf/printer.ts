import type { Printer } from '@wildland/app/src/services/Printer';
import { printAsync } from 'expo-print';
import { writeExportFile } from '../files/writeExportFile';

/** On iOS, closing the dialog without printing rejects with this code. */
const CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async printPdf(file, orientation) {
    try {
      await printAsync({ uri: writeExportFile(file), orientation });
    } catch (error) {
      if (!(error instanceof Error && 'code' in error && error.code === CANCELED_CODE)) throw error;
    }
  },
};
