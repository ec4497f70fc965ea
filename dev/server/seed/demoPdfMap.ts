import { PDFDocument, PDFName, rgb } from '@cantoo/pdf-lib';
import { getPaths, type Bounds, type Position } from '@wildland/core/model/geometry';
import { DEMO_FEATURES } from './demoFeatures';

const [WEST, SOUTH, EAST, NORTH]: Bounds = [-119.524, 37.7235, -119.486, 37.7585];
const FRAME = { x: 36, y: 126, width: 540, height: 630 };
const INK = rgb(0.1, 0.1, 0.1);

function projectToPage([lon, lat]: Position): { x: number; y: number } {
  return {
    x: FRAME.x + (FRAME.width * (lon - WEST)) / (EAST - WEST),
    y: FRAME.y + (FRAME.height * (lat - SOUTH)) / (NORTH - SOUTH),
  };
}

/** A georeferenced Letter page that shows the demo features. */
export async function drawDemoPdfMap(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([612, 792]);
  page.drawRectangle({ ...FRAME, color: rgb(0.98, 0.97, 0.92), borderColor: INK, borderWidth: 2 });
  page.drawText('Granite Creek briefing map', { x: FRAME.x, y: 80, size: 26 });
  page.drawText('Sample data. Not for operational use.', { x: FRAME.x, y: 56, size: 12 });

  for (const { geometry, name = '' } of DEMO_FEATURES) {
    if (geometry.type === 'Point') {
      const { x, y } = projectToPage(geometry.coordinates);
      page.drawCircle({ x, y, size: 4, color: INK });
      page.drawText(name, { x: x + 8, y: y - 3, size: 10 });
    } else {
      // An SVG path's y axis points down.
      const points = getPaths(geometry)
        .flat()
        .map(projectToPage)
        .map(({ x, y }) => `${x} ${-y}`);
      const color = geometry.type === 'Polygon' ? rgb(1, 0.8, 0.76) : undefined;
      page.drawSvgPath(`M ${points.join(' L ')}`, {
        x: 0,
        y: 0,
        color,
        borderColor: INK,
        borderWidth: 1.5,
      });
    }
  }

  const viewport = {
    BBox: [FRAME.x, FRAME.y, FRAME.x + FRAME.width, FRAME.y + FRAME.height],
    Measure: {
      Subtype: 'GEO',
      GPTS: [SOUTH, WEST, NORTH, WEST, NORTH, EAST, SOUTH, EAST],
      GCS: { EPSG: 4326 },
    },
  };
  page.node.set(PDFName.of('VP'), pdf.context.obj([viewport]));
  return pdf.save();
}
