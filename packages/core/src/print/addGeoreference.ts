import { PDFName, PDFString, type PDFPage } from '@cantoo/pdf-lib';
import { getBoxCorners } from '../pdf/pageGeometry';
import type { PrintArea } from './printArea';

/** EPSG:3857 as ArcGIS writes it, which is the dialect that map readers see most. */
const WEB_MERCATOR_WKT =
  'PROJCS["WGS_1984_Web_Mercator_Auxiliary_Sphere",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Mercator_Auxiliary_Sphere"],PARAMETER["False_Easting",0.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",0.0],PARAMETER["Standard_Parallel_1",0.0],PARAMETER["Auxiliary_Sphere_Type",0.0],UNIT["Meter",1.0]]';

/** Adds an ISO 32000 geospatial viewport for the map frame. */
export function addGeoreference(page: PDFPage, { frame, bounds }: PrintArea): void {
  const { context } = page.doc;
  const unitCorners = getBoxCorners([0, 0, 1, 1]).flat();
  const top = page.getHeight() - frame.y;
  const measure = context.obj({
    Type: 'Measure',
    Subtype: 'GEO',
    Bounds: unitCorners,
    LPTS: unitCorners,
    GPTS: getBoxCorners(bounds).flatMap(([lon, lat]) => [lat, lon]),
    GCS: context.register(context.obj({ Type: 'PROJCS', WKT: PDFString.of(WEB_MERCATOR_WKT) })),
  });
  const viewport = {
    Type: 'Viewport',
    Name: PDFString.of('Map'),
    BBox: [frame.x, top - frame.height, frame.x + frame.width, top],
    Measure: context.register(measure),
  };
  page.node.set(PDFName.of('VP'), context.obj([viewport]));
}
