import { PDFContext } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import { countJpegPixels } from './countJpegPixels';

const JPEG = { Width: 30, Height: 20, Filter: 'DCTDecode' };
const context = PDFContext.create();

describe('countJpegPixels', () => {
  it.each([
    ['an image of the page', JPEG, 600],
    ['an image within a form', { Resources: { XObject: { JPEG } } }, 600],
    ['an image with two filters', { ...JPEG, Filter: ['FlateDecode', 'DCTDecode'] }, 600],
    ['no lossless image', { ...JPEG, Filter: 'FlateDecode' }, 0],
  ])('counts %s', (_title, object, expectedCount) => {
    expect(countJpegPixels(context.obj({ XObject: { object } }))).toBe(expectedCount);
  });

  it('visits a form that shares the resources of its page once', () => {
    const Resources = context.nextRef();
    const resources = context.obj({ XObject: { JPEG, form: { Resources } } });
    context.assign(Resources, resources);

    expect(countJpegPixels(resources)).toBe(600);
  });
});
