import * as v from 'valibot';

export const PAPER_IDS = ['letter', 'a4', '11x17'] as const;

export const PAPERS = {
  letter: { name: 'Letter', shortSidePt: 612, longSidePt: 792 },
  a4: { name: 'A4', shortSidePt: 595.28, longSidePt: 841.89 },
  '11x17': { name: '11×17', shortSidePt: 792, longSidePt: 1224 },
};

export const pageSetupSchema = v.object({
  paperId: v.picklist(PAPER_IDS),
  orientation: v.picklist(['portrait', 'landscape']),
  hasScaleBar: v.boolean(),
  hasGrid: v.boolean(),
});

export type PageSetup = v.InferOutput<typeof pageSetupSchema>;

/** In points from the top left corner of the page. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type PrintLayout = Record<
  'page' | 'header' | 'frame' | 'legend' | 'northArrow' | 'scaleBar' | 'credits',
  Rectangle
>;

const MARGIN_PT = 30;
const GAP_PT = 20;
const HEADER_HEIGHT_PT = 46;
const CREDITS_HEIGHT_PT = 24;
const PANEL_WIDTH_PT = 150;
const NORTH_ARROW_HEIGHT_PT = 58;
const SCALE_BAR_HEIGHT_PT = 50;

/** The legend is beside the map on a landscape page, and below it on a portrait one. */
export function getPrintLayout({
  paperId,
  orientation,
}: Pick<PageSetup, 'paperId' | 'orientation'>): PrintLayout {
  const { shortSidePt, longSidePt } = PAPERS[paperId];
  const isLandscape = orientation === 'landscape';
  const [pageWidth, pageHeight] = isLandscape
    ? [longSidePt, shortSidePt]
    : [shortSidePt, longSidePt];
  const content = { x: MARGIN_PT, width: pageWidth - 2 * MARGIN_PT };
  const panel = { x: pageWidth - MARGIN_PT - PANEL_WIDTH_PT, width: PANEL_WIDTH_PT };
  const besidePanel = { x: MARGIN_PT, width: content.width - PANEL_WIDTH_PT - GAP_PT };
  const top = MARGIN_PT + HEADER_HEIGHT_PT;
  const bottom = pageHeight - MARGIN_PT - CREDITS_HEIGHT_PT;
  const scaleBarTop = bottom - SCALE_BAR_HEIGHT_PT;
  const northArrowTop = scaleBarTop - NORTH_ARROW_HEIGHT_PT;
  const aboveNorthArrow = { y: top, height: northArrowTop - GAP_PT - top };

  return {
    page: { x: 0, y: 0, width: pageWidth, height: pageHeight },
    header: { ...content, y: MARGIN_PT, height: HEADER_HEIGHT_PT },
    frame: isLandscape
      ? { ...besidePanel, y: top, height: bottom - top }
      : { ...content, ...aboveNorthArrow },
    legend: isLandscape
      ? { ...panel, ...aboveNorthArrow }
      : { ...besidePanel, y: northArrowTop, height: bottom - northArrowTop },
    northArrow: { ...panel, y: northArrowTop, height: NORTH_ARROW_HEIGHT_PT },
    scaleBar: { ...panel, y: scaleBarTop, height: SCALE_BAR_HEIGHT_PT },
    credits: { ...content, y: bottom, height: CREDITS_HEIGHT_PT },
  };
}
