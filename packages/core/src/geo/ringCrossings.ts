import type { Position } from '../model/geometry';
import { normalizeSignedDeg } from './sphere';

// The limit keeps a scribble from taking quadratic time.
const MAX_COMPARISONS_PER_SEGMENT = 20;
const MIN_COMPARISON_LIMIT = 100_000;

interface TreeNode {
  west: number;
  south: number;
  east: number;
  north: number;
  segmentCount: number;
  /** 1 or -1 when the segments form a chain that is strictly monotonic in longitude; otherwise 0. */
  lonDirection: number;
  latDirection: number;
}

interface Segment extends TreeNode {
  left: null;
  from: Position;
  to: Position;
}

interface Branch extends TreeNode {
  left: SegmentTree;
  right: SegmentTree;
}

/** A bounding volume hierarchy. Consecutive segments are close together, so it needs no sorting. */
type SegmentTree = Segment | Branch;

interface RingCrossings {
  /** The latitude of each point at which the interiors of two segments cross. */
  latitudes: number[];
  /** False when the search reached its limit, or when rings meet at a vertex and may cross there. */
  isConclusive: boolean;
}

function isSamePosition(a: Position, b: Position): boolean {
  return a[0] === b[0] && a[1] === b[1];
}

function buildSegment(from: Position, to: Position, isRingStart: boolean): Segment {
  const isEastward = to[0] > from[0];
  const isNorthward = to[1] > from[1];
  return {
    west: isEastward ? from[0] : to[0],
    south: isNorthward ? from[1] : to[1],
    east: isEastward ? to[0] : from[0],
    north: isNorthward ? to[1] : from[1],
    segmentCount: 1,
    lonDirection: isRingStart ? 0 : Math.sign(to[0] - from[0]),
    latDirection: isRingStart ? 0 : Math.sign(to[1] - from[1]),
    left: null,
    from,
    to,
  };
}

function buildSegments(rings: Position[][]): Segment[] {
  // Relative longitudes keep a ring continuous across the antimeridian.
  const originLon = rings[0]?.[0]?.[0] ?? 0;
  const segments: Segment[] = [];
  for (const ring of rings) {
    const startIndex = segments.length;
    let from: Position | undefined;
    for (const position of ring) {
      const to: Position = [normalizeSignedDeg(position[0] - originLon), position[1]];
      if (from && !isSamePosition(from, to)) {
        segments.push(buildSegment(from, to, segments.length === startIndex));
      }
      from = to;
    }
  }
  return segments;
}

function buildBranch(left: SegmentTree, right: SegmentTree): Branch {
  return {
    west: Math.min(left.west, right.west),
    south: Math.min(left.south, right.south),
    east: Math.max(left.east, right.east),
    north: Math.max(left.north, right.north),
    segmentCount: left.segmentCount + right.segmentCount,
    lonDirection: left.lonDirection === right.lonDirection ? left.lonDirection : 0,
    latDirection: left.latDirection === right.latDirection ? left.latDirection : 0,
    left,
    right,
  };
}

/** Positive when `position` is left of the line from `from` to `to`, and 0 when they are collinear. */
export function getCrossProduct(from: Position, to: Position, position: Position): number {
  return (to[0] - from[0]) * (position[1] - from[1]) - (to[1] - from[1]) * (position[0] - from[0]);
}

function recordCrossing(a: Segment, b: Segment, crossings: RingCrossings): void {
  if (isSamePosition(a.from, b.from)) crossings.isConclusive = false;

  const aEndSide = getCrossProduct(b.from, b.to, a.to);
  const bEndSide = getCrossProduct(a.from, a.to, b.to);
  // A segment's end belongs to the next segment, so that consecutive segments never meet.
  if (aEndSide === 0 || bEndSide === 0) return;
  const aStartSide = getCrossProduct(b.from, b.to, a.from);
  const bStartSide = getCrossProduct(a.from, a.to, b.from);
  if (aStartSide * aEndSide > 0 || bStartSide * bEndSide > 0) return;

  if (aStartSide === 0 || bStartSide === 0) {
    crossings.isConclusive = false;
  } else {
    const fraction = aStartSide / (aStartSide - aEndSide);
    crossings.latitudes.push(a.from[1] + fraction * (a.to[1] - a.from[1]));
  }
}

/** Finds where `rings` cross themselves or each other. */
export function findRingCrossings(rings: Position[][]): RingCrossings {
  const crossings: RingCrossings = { latitudes: [], isConclusive: true };
  const segments = buildSegments(rings);
  let remainingComparisons = MIN_COMPARISON_LIMIT + MAX_COMPARISONS_PER_SEGMENT * segments.length;

  function compareTrees(a: SegmentTree, b: SegmentTree): void {
    if (a.west > b.east || b.west > a.east || a.south > b.north || b.south > a.north) return;
    remainingComparisons -= 1;
    if (remainingComparisons < 0) {
      crossings.isConclusive = false;
    } else if (a.left && a.segmentCount >= b.segmentCount) {
      compareTrees(a.left, b);
      compareTrees(a.right, b);
    } else if (b.left) {
      compareTrees(a, b.left);
      compareTrees(a, b.right);
    } else if (!a.left) {
      recordCrossing(a, b, crossings);
    }
  }

  /** Searches each half of the range, then the halves against each other. */
  function searchRange(startIndex: number, endIndex: number): SegmentTree | undefined {
    if (endIndex - startIndex <= 1) return segments[startIndex];
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const left = searchRange(startIndex, middleIndex);
    const right = searchRange(middleIndex, endIndex);
    if (!left || !right) return undefined;
    const branch = buildBranch(left, right);
    // A monotonic chain cannot cross itself.
    if (branch.lonDirection === 0 && branch.latDirection === 0) compareTrees(left, right);
    return branch;
  }

  searchRange(0, segments.length);
  return crossings;
}
