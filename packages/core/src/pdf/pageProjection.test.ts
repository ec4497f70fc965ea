import { describe, expect, it } from 'vitest';
import { createPageProjection } from './pageProjection';
import { createViewport, readSinglePage } from './testing/pdfFixtures';

const NAD27_UTM_PAGE = { VP: [createViewport({ GCS: { EPSG: 26710 } })] };

describe('createPageProjection', () => {
  it('converts a position back to its page point', async () => {
    const { toPosition, toPagePoint } = createPageProjection(await readSinglePage(NAD27_UTM_PAGE));
    expect(toPagePoint(toPosition([123, 456]))).toEqual([expect.closeTo(123), expect.closeTo(456)]);
  });

  it('gives the same position for a page restored from JSON', async () => {
    const page = await readSinglePage(NAD27_UTM_PAGE);
    const restored = createPageProjection(JSON.parse(JSON.stringify(page)));
    expect(restored.toPosition([1, 2])).toEqual(createPageProjection(page).toPosition([1, 2]));
  });
});
