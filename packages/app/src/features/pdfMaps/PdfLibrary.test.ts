import { getRasterProgress } from '@wildland/core/pdf/importedPdf';
import { MemoryFileStore } from '@wildland/core/testing/MemoryFileStore';
import { expect, test, vi } from 'vitest';
import { RecordingPdfRasterizer } from '../../../../../test/RecordingPdfRasterizer';
import { buildSamplePdf } from '../../../../../test/support/pdfSamples';
import { DocumentStore } from '../../data/database/DocumentStore';
import { createDataServices, createMemoryDriver } from '../../data/testing/dataServices';
import { importedPdfCollection } from './pdfCollection';
import { PdfLibrary } from './PdfLibrary';

const FILE = { fileName: 'map.pdf', bytes: await buildSamplePdf() };

function createDevice() {
  const services = {
    fileStore: new MemoryFileStore(),
    pdfRasterizer: new RecordingPdfRasterizer(),
  };
  const documents = new DocumentStore(createMemoryDriver());
  const context = { ...createDataServices(''), documents, services };
  const readPdfs = () => documents.readDocuments(importedPdfCollection);
  return { ...services, context, library: new PdfLibrary(context), readPdfs };
}

test('rasterizes the overview first', async () => {
  const { library, pdfRasterizer } = createDevice();

  await library.addPdf(FILE);
  await library.queue.runPendingWork();

  expect(pdfRasterizer.requests[0].images[0].path).toMatch(/overview$/);
});

test('closes the PDF when its tiles are complete', async () => {
  const { library, pdfRasterizer } = createDevice();

  await library.addPdf(FILE);
  await library.queue.runPendingWork();

  expect(pdfRasterizer.openSessionCount).toBe(0);
});

test('resumes after a restart without repeating a step', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const { library, pdfRasterizer, context, readPdfs } = createDevice();
  pdfRasterizer.maxRequestCount = 2;
  await library.addPdf(FILE);
  await library.queue.runPendingWork();
  pdfRasterizer.maxRequestCount = Infinity;

  await new PdfLibrary(context).queue.runPendingWork();

  const paths = pdfRasterizer.requests.map(({ images }) => images[0].path);
  expect(paths).toEqual([...new Set(paths)]);
  expect((await readPdfs()).map(getRasterProgress)).toEqual([1]);
});

test('continues in a new session when one ends midway', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const { library, pdfRasterizer, readPdfs } = createDevice();
  pdfRasterizer.maxSessionRequestCount = 2;

  await library.addPdf(FILE);
  await library.queue.runPendingWork();

  expect((await readPdfs()).map(getRasterProgress)).toEqual([1]);
});

test('keeps a change that is made while it rasterizes', async () => {
  const { library, readPdfs } = createDevice();
  const { value: pdf } = await library.addPdf(FILE);

  await library.changePdf(pdf.id, { name: 'Division A' });
  await library.queue.runPendingWork();

  expect(await readPdfs()).toMatchObject([{ name: 'Division A' }]);
});

test('leaves nothing of a deleted map', async () => {
  const { library, fileStore, readPdfs } = createDevice();
  const { value: pdf } = await library.addPdf(FILE);

  await library.deletePdf(pdf.id);
  await library.queue.runPendingWork();

  expect([...fileStore.files.keys(), ...(await readPdfs())]).toEqual([]);
});

test('adds nothing when storage is full', async () => {
  const { library, fileStore, readPdfs } = createDevice();
  fileStore.freeBytes = 0;

  await expect(library.addPdf(FILE)).rejects.toThrow('ENOSPC');

  expect(await readPdfs()).toEqual([]);
});
