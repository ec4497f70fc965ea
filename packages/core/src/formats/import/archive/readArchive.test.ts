import { randomBytes } from 'node:crypto';
import { strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { buildSquareRing } from '../../../testing/factories';
import { getImportError, importContent } from '../../testing/importHelpers';
import {
  buildDbf,
  buildPathShape,
  buildPointShape,
  buildShp,
} from '../../testing/shapefileBuilder';

const KML = strToU8(
  '<kml><Placemark><Point><coordinates>-119,37</coordinates></Point></Placemark></kml>',
);
const POINT_SHP = buildShp([buildPointShape([-119, 37])]);
const UTM_SHP = buildShp([buildPointShape([500_000, 0])]);

function buildKmzWithDeclaredSize(sizeBytes: number) {
  const archive = Buffer.from(zipSync({ 'doc.kml': randomBytes(200_000) }));
  archive.writeUInt32LE(sizeBytes, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

/** As Android and macOS write archives: the size of an entry follows its data. */
function buildStreamedZip(files: Record<string, Uint8Array>) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(files)) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

describe('archive', () => {
  test('reads a KMZ file inside a streamed archive', async () => {
    const archive = buildStreamedZip({ 'ir.kmz': zipSync({ 'doc.kml': KML }) });

    expect((await importContent(archive)).coordinates).toEqual([[-119, 37]]);
  });

  test('reads an entry whose name is not ASCII', async () => {
    expect((await importContent(zipSync({ 'Cañón.kml': KML }))).features).toHaveLength(1);
  });

  test('reads every layer', async () => {
    const archive = zipSync({ 'doc.kml': KML, 'gis/A.SHP': POINT_SHP });

    expect((await importContent(archive)).features).toHaveLength(2);
  });

  test('ignores macOS metadata', async () => {
    const archive = zipSync({ 'doc.kml': KML, '__MACOSX/._doc.kml': KML });

    expect((await importContent(archive)).features).toHaveLength(1);
  });

  test('reports a data file that it does not read', async () => {
    const { warnings } = await importContent(zipSync({ 'doc.kml': KML, 'maps/ops.pdf': KML }));

    expect(warnings).toEqual([expect.stringContaining('ops.pdf')]);
  });

  test.each([
    ['declares a size past the limit', buildKmzWithDeclaredSize(2 ** 27), '100 MB'],
    ['expands past its declared size', buildKmzWithDeclaredSize(10), 'damaged'],
    ['is truncated', zipSync({ 'doc.kml': KML }).subarray(0, 60), 'damaged'],
    [
      'nests an archive past the limit',
      zipSync({ 'a.kmz': buildKmzWithDeclaredSize(2 ** 27) }),
      '100 MB',
    ],
    ['is an ATAK data package', zipSync({ 'a/a.cot': KML }), 'ATAK'],
    ['is an Excel workbook', zipSync({ 'xl/workbook.xml': KML }), 'Save it as CSV'],
  ])('refuses an archive that %s', async (_description, archive, expectedCause) => {
    expect((await getImportError(archive)).message).toContain(expectedCause);
  });
});

describe('shapefile', () => {
  test('reprojects by the .prj file', async () => {
    const archive = zipSync({
      'a.shp': UTM_SHP,
      'A.PRJ': strToU8('+proj=utm +zone=11 +datum=WGS84'),
    });

    expect((await importContent(archive)).coordinates).toEqual([
      [expect.closeTo(-117, 7), expect.closeTo(0, 7)],
    ]);
  });

  test('decodes text by the .cpg file', async () => {
    const archive = zipSync({
      'a.shp': POINT_SHP,
      'a.dbf': buildDbf(['\xe8']),
      'a.cpg': strToU8('1250'),
    });

    expect((await importContent(archive)).features).toMatchObject([{ name: 'č' }]);
  });

  test('assigns a hole to the ring around it, not to the ring before it', async () => {
    const largeRing = buildSquareRing([-119, 37], 1).reverse();
    const smallRing = buildSquareRing([-110, 37], 0.5).reverse();
    const hole = buildSquareRing([-118.75, 37.25], 0.25);
    const shp = buildShp([buildPathShape('polygon', [largeRing, smallRing, hole])]);

    const { coordinates } = await importContent(zipSync({ 'a.shp': shp }));

    expect(coordinates).toEqual([[[largeRing, hole], [smallRing]]]);
  });

  test('recognizes a hole in a polygon that winds the wrong way', async () => {
    const rings = [
      buildSquareRing([-119, 37], 1),
      buildSquareRing([-118.75, 37.25], 0.25).reverse(),
    ];
    const shp = buildShp([buildPathShape('polygon', rings)]);

    expect((await importContent(zipSync({ 'a.shp': shp }))).coordinates).toEqual([rings]);
  });

  test('reports that it assumes WGS 84 for degrees without a .prj file', async () => {
    const { warnings } = await importContent(
      zipSync({ 'a.shp': POINT_SHP, 'a.dbf': buildDbf(['A']) }),
    );

    expect(warnings).toEqual([expect.stringContaining('as WGS 84')]);
  });

  test('takes the symbol of an infrared layer from its file name', async () => {
    const { features } = await importContent(zipSync({ '20260815_Ridge_Isolated.shp': POINT_SHP }));

    expect(features).toMatchObject([{ symbolCode: 'ir-isolated-heat-source' }]);
  });

  test.each([
    ['projected coordinates and no .prj file', { 'a.shp': UTM_SHP }, 'missing-crs'],
    ['a truncated .shp file', { 'a.shp': POINT_SHP.subarray(0, -4) }, 'malformed'],
    ['more rows than shapes', { 'a.shp': POINT_SHP, 'a.dbf': buildDbf(['A', 'B']) }, 'malformed'],
  ])('refuses a shapefile with %s', async (_description, files, code) => {
    expect(await getImportError(zipSync(files))).toMatchObject({ code });
  });
});
