import {
  decodePDFRawStream,
  PDFDocument,
  type PDFObject,
  type PDFRawStream,
} from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';
import { getEntry } from '../../pdf/pdfValues';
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

function readStream(stream: PDFObject | undefined): string {
  return strFromU8(decodePDFRawStream(stream as PDFRawStream).decode());
}

/** The size, content stream and strings of a page from `composeMap`. */
export async function readPrintedPage(bytes: Uint8Array) {
  const page = (await PDFDocument.load(bytes)).getPage(0);
  const content = readStream(page.node.Contents());
  const unicodeMap = readStream(
    ['Font', 'regular', 'ToUnicode'].reduce(getEntry, page.node.Resources()),
  );
  const characters = [...unicodeMap.matchAll(/<(\w+)> endbfchar/g)].map(([, hex = '']) =>
    Buffer.from(hex, 'hex').swap16().toString('utf16le'),
  );
  const texts = [...content.matchAll(/BT .*? ET/g)].map(([textObject]) =>
    [...textObject.matchAll(/<(\w+)>/g)]
      .map(([, code = '']) => characters[parseInt(code, 16)])
      .join(''),
  );
  return { size: page.getSize(), content, texts };
}
