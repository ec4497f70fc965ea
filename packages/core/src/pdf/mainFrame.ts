import type { FrameCandidate } from './frameCandidate';
import { getBoxArea, getOutlineBox, intersectBoxes } from './pageGeometry';
import type { PageBox } from './pdfMap';

/** USGS gives the map this name. A US Topo sheet also has a larger frame for its grid labels. */
const USGS_FRAME_NAME = 'Map Layers';
const MIN_USGS_FRAME_OVERLAP = 0.5;
/** The two encodings of one frame differ slightly in extent. */
const MIN_SAME_FRAME_OVERLAP = 0.99;

/** Returns the frame with the largest visible area, in whichever of its encodings is readable. */
export function findMainFrame(
  candidates: FrameCandidate[],
  cropBox: PageBox,
): FrameCandidate | undefined {
  function getVisibleBox({ outline }: FrameCandidate): PageBox {
    return intersectBoxes(getOutlineBox(outline), cropBox);
  }

  const boxes = candidates.map(getVisibleBox);
  const maxArea = Math.max(...boxes.map(getBoxArea));
  const largestBox = boxes.find((box) => getBoxArea(box) === maxArea);
  if (!largestBox) return undefined;

  const listOverlappingFrames = (minOverlap: number): FrameCandidate[] =>
    candidates.filter(
      (frame) =>
        getBoxArea(intersectBoxes(getVisibleBox(frame), largestBox)) > minOverlap * maxArea,
    );
  const frames = [
    ...listOverlappingFrames(MIN_USGS_FRAME_OVERLAP).filter(({ name }) => name === USGS_FRAME_NAME),
    ...listOverlappingFrames(MIN_SAME_FRAME_OVERLAP),
  ];
  return frames.find(({ georeference }) => georeference.ok) ?? frames[0];
}
