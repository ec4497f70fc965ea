import { PDFContext } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { listPageImages } from './pageImages';

const JPEG = { Width: 30, Height: 20, Filter: 'DCTDecode', ColorSpace: 'DeviceRGB' };
const FORM = { Resources: { XObject: { JPEG } } };
const context = PDFContext.create();

function describeImage(image: object) {
  return listPageImages(context.obj({ Resources: { XObject: { image } } }))[0];
}

test.each([
  ['the page', FORM],
  ['a form', { Resources: { XObject: { FORM } } }],
  ['a pattern', { Resources: { Pattern: { FORM } } }],
  ['a soft mask', { Resources: { ExtGState: { state: { SMask: { G: FORM } } } } }],
  ['an annotation', { Annots: [{ AP: { N: FORM } }] }],
])('lists an image of %s', (_owner, page) => {
  expect(listPageImages(context.obj(page))).toEqual([{ pixelCount: 600, decoder: 'browser' }]);
});

test('visits a form that shares the resources of its page once', () => {
  const Resources = context.nextRef();
  context.assign(Resources, context.obj({ XObject: { JPEG, form: { Resources } } }));

  expect(listPageImages(context.obj({ Resources }))).toHaveLength(1);
});

test.each([
  [{ Filter: ['FlateDecode', 'DCTDecode'] }, 'browser'],
  [{ ColorSpace: ['ICCBased', { N: 3 }] }, 'browser'],
  [{ Decode: [0, 1, 0, 1, 0, 1] }, 'browser'],
  [{ Decode: [1, 0, 1, 0, 1, 0] }, 'script'],
  [{ ColorSpace: 'DeviceCMYK' }, 'script'],
  [{ SMask: JPEG }, 'script'],
  [{ Filter: 'FlateDecode' }, 'script'],
  [{ Filter: 'JPXDecode' }, 'jpeg2000'],
])('gives an image with %j the %s decoder', (entries, decoder) => {
  expect(describeImage({ ...JPEG, ...entries })).toMatchObject({ decoder });
});

test('counts the pixels of a mask that is larger than its image', () => {
  expect(describeImage({ ...JPEG, SMask: { Width: 60, Height: 40 } })?.pixelCount).toBe(2400);
});
