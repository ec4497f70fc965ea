import { decodePDFRawStream, PDFDocument, PDFName, type PDFRawStream } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';
import type { PrintJob } from '../printJob';

export function buildPrintJob(overrides: Partial<PrintJob> = {}): PrintJob {
  return {
    paperId: 'letter',
    orientation: 'portrait',
    hasScaleBar: true,
    hasGrid: true,
    title: 'Division A',
    center: [-119.5145, 37.7369],
    scale: 24_000,
    incident: { name: 'Ridge 4', number: 'CA-YNP-000084' },
    author: 'Crew 7',
    timeMs: new Date(2026, 7, 15, 14, 32).getTime(),
    unitSystem: 'us',
    coordinateFormat: 'ddm',
    layers: [],
    rings: [],
    features: [],
    ...overrides,
  };
}

/** The size, content stream and strings of a page from `composeMap`. */
export async function readPrintedPage(bytes: Uint8Array) {
  const page = (await PDFDocument.load(bytes)).getPage(0);
  const stream = page.node.lookup(PDFName.of('Contents')) as PDFRawStream;
  const content = strFromU8(decodePDFRawStream(stream).decode());
  const texts = [...content.matchAll(/<(\w*)> Tj/g)].map(([, hex = '']) =>
    Buffer.from(hex, 'hex').toString('latin1'),
  );
  return { size: page.getSize(), content, texts };
}
