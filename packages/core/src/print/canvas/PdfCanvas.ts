import { PDFName, type PDFDocument, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import { strToU8 } from 'fflate';
import { compressBytes } from '../../files/compressBytes';
import { RADIANS_PER_DEGREE } from '../../geo/sphere';
import type { Point } from '../../pdf/affine';
import type { Drawing, Shape } from '../../symbols/drawings/shapes';
import { BLACK } from '../../symbols/drawings/symbolColors';
import type { Task } from '../../time/task';
import type { Rectangle } from '../pageSetup';
import { convertPath, convertShape, formatColor, formatOperands } from './operators';
import { PageResources } from './PageResources';
import { measureWidthPt, Typeface, type FontStyle } from './Typeface';

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

export interface TextStyle extends FontStyle {
  color?: string;
  align?: keyof typeof ALIGNMENT_FRACTIONS;
  rotationDeg?: number;
  hasHalo?: boolean;
  /** Longer text is set smaller. */
  maxWidthPt?: number;
}

function formatPlacement([x, y]: Point, rotationDeg: number, scale: number): string {
  const cosine = scale * Math.cos(rotationDeg * RADIANS_PER_DEGREE);
  const sine = scale * Math.sin(rotationDeg * RADIANS_PER_DEGREE);
  return `${formatOperands(cosine, sine, -sine, cosine, x, y)} cm`;
}

/**
 * Draws a page with y pointing down and clockwise angles, as symbols are defined. It writes
 * operators as text, because pdf-lib's drawing methods allocate several objects for each vertex.
 */
export class PdfCanvas {
  readonly typeface = new Typeface();
  private readonly resources: PageResources;
  private readonly operators: string[] = [];

  constructor(readonly pdf: PDFDocument) {
    this.resources = new PageResources(pdf.context);
  }

  drawShapes(...shapes: Shape[]): void {
    for (const shape of shapes)
      if (shape.path) this.operators.push(convertShape(shape, this.resources));
  }

  /** Applies to what is drawn until the matching `endGroup`. `clipPath` has the even-odd rule. */
  beginGroup({ clipPath, opacity }: { clipPath?: string; opacity?: number }): void {
    this.operators.push(clipPath ? `q ${convertPath(clipPath)}W* n` : 'q');
    if (opacity !== undefined) this.operators.push(this.resources.getOpacityOperator(opacity));
  }

  endGroup(): void {
    this.operators.push('Q');
  }

  drawSymbol(drawing: Drawing, center: Point, { rotationDeg = 0, scale = 1 } = {}): void {
    const name = this.resources.getName('XObject', drawing, () =>
      this.embedDrawing(drawing, { Subtype: 'Form' }),
    );
    this.operators.push(`q ${formatPlacement(center, rotationDeg, scale)} ${name} Do Q`);
  }

  drawHatch(hatch: Drawing, path: string): void {
    const name = this.resources.getName('Pattern', hatch, () =>
      this.embedDrawing(hatch, {
        PatternType: 1,
        PaintType: 1,
        TilingType: 1,
        XStep: hatch.width,
        YStep: hatch.height,
        Matrix: [1, 0, 0, -1, 0, 0],
      }),
    );
    this.operators.push(`q /Pattern cs ${name} scn ${convertPath(path)}f Q`);
  }

  drawImage(imageRef: PDFRef, { x, y, width, height }: Rectangle): void {
    const name = this.resources.getName('XObject', imageRef, () => imageRef);
    this.operators.push(`q ${formatOperands(width, 0, 0, -height, x, y + height)} cm ${name} Do Q`);
  }

  /** `anchor` is on the baseline. */
  drawText(text: string, anchor: Point, style: TextStyle): void {
    const { color = BLACK, align = 'left', rotationDeg = 0, maxWidthPt = Infinity } = style;
    const widthPt = measureWidthPt(text, style);
    const matrix = formatOperands(1, 0, 0, -1, -widthPt * ALIGNMENT_FRACTIONS[align], 0);
    const textObject = `BT ${matrix} Tm ${this.typeface.formatText(text, style)} ET`;

    this.operators.push(
      `q ${formatPlacement(anchor, rotationDeg, Math.min(1, maxWidthPt / widthPt))}`,
    );
    if (style.hasHalo) this.operators.push(`1 G 2.2 w 1 j [] 0 d 1 Tr ${textObject} 0 Tr`);
    this.operators.push(`${formatColor(color)} rg ${textObject} Q`);
  }

  /** Adds a page with everything that was drawn. */
  *addPage({ width, height }: Rectangle): Task<PDFPage> {
    const { context } = this.pdf;
    const page = this.pdf.addPage([width, height]);
    const content = `1 0 0 -1 0 ${height} cm\n${this.operators.join('\n')}`;
    const stream = context.stream(yield* compressBytes(strToU8(content), 'zlib'), {
      Filter: 'FlateDecode',
    });
    const resources = this.resources.buildPageDictionary(this.typeface.embedFonts(context));
    page.node.set(PDFName.of('Contents'), context.register(stream));
    page.node.set(PDFName.of('Resources'), resources);
    return page;
  }

  private embedDrawing(
    { width, height, shapes }: Drawing,
    entries: Record<string, string | number | number[]>,
  ): PDFRef {
    const { context } = this.pdf;
    const content = shapes.map((shape) => convertShape(shape, this.resources)).join('\n');
    return context.register(
      context.stream(content, {
        ...entries,
        BBox: [-width / 2, -height / 2, width / 2, height / 2],
        Resources: this.resources.buildDrawingDictionary(),
      }),
    );
  }
}
