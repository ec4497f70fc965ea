import { PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import type { PageImage } from './imageMemory';
import { getEntry, readList, readNumber, readNumbers, readText } from './pdfValues';

type OptionalObject = PDFObject | undefined;

function listValues(object: OptionalObject): OptionalObject[] {
  return object instanceof PDFDict ? Array.from(object.keys(), (key) => object.lookup(key)) : [];
}

/** The images, forms and patterns that a page, form or pattern can draw. */
function listDrawableObjects(owner: OptionalObject): OptionalObject[] {
  const listResources = (type: string): OptionalObject[] =>
    listValues(getEntry(getEntry(owner, 'Resources'), type));
  const annotations = readList(getEntry(owner, 'Annots'));
  return [
    ...listResources('XObject'),
    ...listResources('Pattern'),
    ...listResources('ExtGState').map((state) => getEntry(getEntry(state, 'SMask'), 'G')),
    ...annotations.map((annotation) => getEntry(getEntry(annotation, 'AP'), 'N')),
  ];
}

function isRgbOrGray(colorSpace: OptionalObject): boolean {
  const [family = colorSpace, profile] = readList(colorSpace);
  const familyName = readText(family);
  return familyName === 'ICCBased'
    ? readNumber(getEntry(profile, 'N')) !== 4
    : familyName === 'DeviceRGB' || familyName === 'DeviceGray';
}

/** pdf.js passes a JPEG to the browser only if its samples need no further processing. */
function getDecoder(image: OptionalObject, mask: OptionalObject): PageImage['decoder'] {
  const filter = getEntry(image, 'Filter');
  const filterNames = [filter, ...readList(filter)].map(readText);
  if (filterNames.includes('JPXDecode')) return 'jpeg2000';

  const isRemapped = readNumbers(getEntry(image, 'Decode')).some(
    (value, index) => value !== index % 2,
  );
  const isPlain = !mask && !isRemapped && isRgbOrGray(getEntry(image, 'ColorSpace'));
  return isPlain && filterNames.includes('DCTDecode') ? 'browser' : 'script';
}

function describeImage(image: OptionalObject): PageImage {
  // An image is enlarged to the size of its mask.
  const mask = getEntry(image, 'SMask') ?? getEntry(image, 'Mask');
  const readSizePx = (key: string): number =>
    Math.max(readNumber(getEntry(image, key)) ?? 0, readNumber(getEntry(mask, key)) ?? 0);
  return {
    pixelCount: readSizePx('Width') * readSizePx('Height'),
    decoder: getDecoder(image, mask),
  };
}

export function listPageImages(page: PDFObject): PageImage[] {
  // Iteration also visits the objects that are added meanwhile, each of them once.
  const objects = new Set<OptionalObject>([page]);
  for (const object of objects) {
    for (const child of listDrawableObjects(object)) objects.add(child);
  }
  return [...objects].map(describeImage).filter(({ pixelCount }) => pixelCount > 0);
}
