import { PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import { sumValues } from '../sumValues';
import { getEntry, readList, readNumber, readText } from './pdfValues';

function listXObjects(resources: PDFObject | undefined): (PDFObject | undefined)[] {
  const objects = getEntry(resources, 'XObject');
  return objects instanceof PDFDict ? Array.from(objects.keys(), (key) => objects.lookup(key)) : [];
}

function isJpeg(object: PDFObject | undefined): boolean {
  const filter = getEntry(object, 'Filter');
  return [filter, ...readList(filter)].map(readText).includes('DCTDecode');
}

function countPixels(image: PDFObject | undefined): number {
  return (readNumber(getEntry(image, 'Width')) ?? 0) * (readNumber(getEntry(image, 'Height')) ?? 0);
}

/** Counts the pixels of the JPEG images in a page's `resources`, including those within forms. */
export function countJpegPixels(resources: PDFObject | undefined): number {
  // Iteration also visits the objects that are added meanwhile, each of them once.
  const objects = new Set(listXObjects(resources));
  for (const object of objects) {
    for (const child of listXObjects(getEntry(object, 'Resources'))) objects.add(child);
  }
  return sumValues([...objects].filter(isJpeg).map(countPixels));
}
