import { isTransferFile } from '@wildland/core/featureTransfer/transferCodec';
import {
  CsvColumnsError,
  type CsvLayout,
  type CsvMapping,
} from '@wildland/core/formats/import/csv/csvLayout';
import { detectBinaryFormat } from '@wildland/core/formats/import/detectFormat';
import { ImportError } from '@wildland/core/formats/import/ImportError';
import {
  importFeatures,
  type ImportedFeatures,
} from '@wildland/core/formats/import/importFeatures';
import { assertFileSize } from '@wildland/core/formats/import/limits';
import type { PdfMap } from '@wildland/core/pdf/pdfMap';
import { createStore } from 'zustand';
import { memoizePerRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/useRuntime';
import type { SourceFile } from '../../services/FilePicker';
import type { Services } from '../../services/Services';
import { readGeoreference } from '../pdfMaps/PdfLibrary';
import { DownloadError, downloadFile } from './downloadFile';
import { getFileName } from './fileUris';

export interface LoadedFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface ImportFailure {
  title: string;
  message: string;
  /** Set when the file came from a link. */
  url?: string;
}

export type ImportState =
  | { step: 'source'; fileName?: undefined }
  | { step: 'downloading'; fileName: string; receivedBytes: number; totalBytes: number }
  | { step: 'reading'; fileName: string; progress: number }
  | { step: 'failed'; fileName: string; failure: ImportFailure }
  | (LoadedFile & { step: 'transfer' })
  | (LoadedFile & { step: 'columns'; layout: CsvLayout; message?: string })
  | (LoadedFile & { step: 'pdf'; pdfMap: PdfMap })
  | (LoadedFile & { step: 'preview'; imported: ImportedFeatures });

function describeFailure(error: unknown): ImportFailure {
  if (error instanceof DownloadError)
    return { title: 'Couldn’t download this file', message: error.message };
  const title = "Couldn't read this file";
  if (error instanceof ImportError) return { title, message: error.message };
  console.warn('Reading the imported file failed', error);
  return {
    title,
    message: 'It couldn’t be opened. Save a copy to this device, then choose that copy.',
  };
}

/** Takes a file from any source to its preview. Nothing is saved before the user confirms. */
class ImportController {
  readonly state = createStore<ImportState>(() => ({ step: 'source' }));
  private operation = new AbortController();

  constructor(private readonly services: Pick<Services, 'clock' | 'network'>) {}

  openFile({ name: fileName, sizeBytes, readBytes }: SourceFile): void {
    this.startOperation({ step: 'reading', fileName, progress: 0 }, async (signal) => {
      assertFileSize(sizeBytes);
      return this.readFile({ fileName, bytes: await readBytes() }, signal);
    });
  }

  openLink(url: string): void {
    const fileName = getFileName(url);
    const initialState = {
      step: 'downloading',
      fileName,
      receivedBytes: 0,
      totalBytes: 0,
    } as const;
    const downloadAndRead = async (signal: AbortSignal): Promise<ImportState> => {
      const bytes = await downloadFile(url, {
        ...this.services,
        signal,
        onProgress: (receivedBytes, totalBytes) =>
          this.setState({ ...initialState, receivedBytes, totalBytes }, signal),
      });
      return this.readFile({ fileName, bytes }, signal);
    };
    this.startOperation(initialState, downloadAndRead, url);
  }

  editCsvMapping({ fileName, bytes }: LoadedFile, layout: CsvLayout): void {
    this.state.setState({ step: 'columns', fileName, bytes, layout }, true);
  }

  applyCsvMapping(file: LoadedFile, mapping: CsvMapping): void {
    this.startOperation({ step: 'reading', fileName: file.fileName, progress: 0 }, (signal) =>
      this.readFile(file, signal, mapping),
    );
  }

  /** Cancels any running operation and releases the file. */
  resetImport = (): void => {
    this.operation.abort();
    this.state.setState({ step: 'source' }, true);
  };

  private startOperation(
    initialState: ImportState & { fileName: string },
    runOperation: (signal: AbortSignal) => Promise<ImportState>,
    url?: string,
  ): void {
    this.operation.abort();
    this.operation = new AbortController();
    const { signal } = this.operation;
    const { fileName } = initialState;
    this.setState(initialState, signal);
    runOperation(signal).then(
      (state) => this.setState(state, signal),
      (error: unknown) => {
        if (signal.aborted) return;
        this.setState(
          { step: 'failed', fileName, failure: { ...describeFailure(error), url } },
          signal,
        );
      },
    );
  }

  private async readFile(
    { fileName, bytes }: LoadedFile,
    signal: AbortSignal,
    csvMapping?: CsvMapping,
  ): Promise<ImportState> {
    if (isTransferFile(bytes)) return { step: 'transfer', fileName, bytes };

    if (detectBinaryFormat(bytes) === 'pdf') {
      const pdfMap = await readGeoreference(bytes);
      if (!pdfMap.ok) throw new ImportError('unsupported-format', pdfMap.error.message);
      return { step: 'pdf', fileName, bytes, pdfMap: pdfMap.value };
    }
    const result = await importFeatures(bytes, {
      clock: this.services.clock,
      signal,
      csvMapping,
      onProgress: (progress) => this.setState({ step: 'reading', fileName, progress }, signal),
    });
    if (result.ok) return { step: 'preview', fileName, bytes, imported: result.value };
    if (!(result.error instanceof CsvColumnsError)) throw result.error;
    const { layout, message } = result.error;
    return { step: 'columns', fileName, bytes, layout, message };
  }

  private setState(state: ImportState, signal: AbortSignal): void {
    if (!signal.aborted) this.state.setState(state, true);
  }
}

const getImportController = memoizePerRuntime(({ services }) => new ImportController(services));

export function useImportController(): ImportController {
  return getImportController(useRuntime());
}
