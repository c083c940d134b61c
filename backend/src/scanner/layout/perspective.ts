import { calculateMedian } from '@crossweight/core/laps/statistics';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  invertTransform,
  transformPoint,
  type Homography,
  type Point,
} from '../image/homography';
import type { TextRegion } from '../recognition/textRegions';

/** A family of straight lines that meet in a vanishing point: the line at `offset` has `slope + convergence * offset`. */
interface Pencil {
  slope: number;
  convergence: number;
}

const PARALLEL: Pencil = { slope: 0, convergence: 0 };
const SEARCH_STEP_COUNT = 10;
/** Shorter regions are too round for their angle to mean anything. */
const MIN_ELONGATION = 1.5;

function getAxisPoint(region: TextRegion, fraction: number): Point {
  const distance = region.length * fraction;
  return { x: region.x + Math.cos(region.angle) * distance, y: region.y + Math.sin(region.angle) * distance };
}

export function transformRegions(regions: readonly TextRegion[], transform: Homography): TextRegion[] {
  return regions.map((region) => {
    const center = transformPoint(transform, region);
    const start = transformPoint(transform, getAxisPoint(region, -0.5));
    const end = transformPoint(transform, getAxisPoint(region, 0.5));
    const normal = { ...region, angle: region.angle + Math.PI / 2, length: region.thickness };
    const edge = transformPoint(transform, getAxisPoint(normal, 1));
    return {
      ...center,
      length: Math.hypot(end.x - start.x, end.y - start.y),
      thickness: Math.hypot(edge.x - center.x, edge.y - center.y),
      angle: Math.atan((end.y - start.y) / (end.x - start.x)),
    };
  });
}

function getAngleWeight({ length, thickness }: TextRegion): number {
  return Math.min(Math.max(length / thickness - MIN_ELONGATION, 0), 6);
}

/** A weighted circular mean; angles are doubled because a region's direction is known only modulo π. */
function estimateTextAngle(regions: readonly TextRegion[]): number {
  const sumComponent = (project: (angle: number) => number) =>
    regions.reduce((sum, region) => sum + getAngleWeight(region) * project(2 * region.angle), 0);
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
}

/** Grid search within `range` of `start`, refined once around the best point. */
function searchPencil(start: Pencil, range: number, calculateScore: (pencil: Pencil) => number): Pencil {
  let best = { pencil: start, score: calculateScore(start) };
  for (const step of [range / SEARCH_STEP_COUNT, range / SEARCH_STEP_COUNT / 5]) {
    const center = best.pencil;
    for (let slopeIndex = -SEARCH_STEP_COUNT; slopeIndex <= SEARCH_STEP_COUNT; slopeIndex++) {
      for (let index = -SEARCH_STEP_COUNT; index <= SEARCH_STEP_COUNT; index++) {
        const pencil = { slope: center.slope + slopeIndex * step, convergence: center.convergence + index * step };
        // The penalty keeps a parameter at its start value when the text does not constrain it.
        const distance = Math.hypot(pencil.slope - start.slope, pencil.convergence - start.convergence) / range;
        const score = calculateScore(pencil) * (1 - 0.1 * distance ** 2);
        if (score > best.score) best = { pencil, score };
      }
    }
  }
  return best.pencil;
}

/** Counts the pairs of points that lie on the same line of `pencil`, each weighted by its closeness. */
function scoreAlignment(points: readonly Point[], { slope, convergence }: Pencil, tolerance: number): number {
  const offsets = new Float64Array(points.map(({ x, y }) => (y - slope * x) / (1 + convergence * x))).sort();
  let score = 0;
  let windowStart = 0;
  let windowSum = 0;
  offsets.forEach((offset, index) => {
    while (offset - (offsets[windowStart] ?? offset) > tolerance) windowSum -= offsets[windowStart++] ?? 0;
    const pairCount = index - windowStart;
    score += pairCount - (pairCount * offset - windowSum) / tolerance;
    windowSum += offset;
  });
  return score;
}

function scoreAngles(regions: readonly TextRegion[], { slope, convergence }: Pencil): number {
  return regions.reduce((score, region) => {
    const expectedSlope = (slope + convergence * region.y) / (1 + convergence * region.x);
    return score + getAngleWeight(region) / (1 + ((Math.tan(region.angle) - expectedSlope) / 0.03) ** 2);
  }, 0);
}

export function getMedianThickness(regions: readonly TextRegion[]): number {
  return calculateMedian(regions.map((region) => region.thickness));
}

/**
 * Alignment alone is ambiguous, since a slope that is off by one row also aligns two columns.
 * So the angles of the text give the estimate, and alignment only refines it.
 */
function estimateRowTransform(regions: readonly TextRegion[]): Homography {
  const estimate = searchPencil(PARALLEL, 0.3, (pencil) => scoreAngles(regions, pencil));
  const tolerance = getMedianThickness(regions) * 0.4;
  const { slope, convergence } = searchPencil(estimate, 0.025, (pencil) => scoreAlignment(regions, pencil, tolerance));
  return [1, 0, 0, -slope, 1, 0, convergence, 0, 1];
}

/** A column may be aligned by its left edges, centers or right edges. */
function estimateColumnTransform(regions: readonly TextRegion[]): Homography {
  const transposedEdges = [-0.5, 0, 0.5].map((fraction) =>
    regions.map((region) => ({ x: region.y, y: getAxisPoint(region, fraction).x })),
  );
  const tolerance = getMedianThickness(regions) * 0.5;
  const { slope, convergence } = searchPencil(PARALLEL, 0.35, (pencil) =>
    transposedEdges.reduce((score, points) => score + scoreAlignment(points, pencil, tolerance), regions.length),
  );
  return [1, -slope, 0, 0, 1, 0, 0, convergence, 1];
}

/** The transform that makes the rows of text horizontal and its columns vertical, at about the same scale. */
export function estimateRectification(regions: readonly TextRegion[]): Homography {
  const centerX = calculateMedian(regions.map((region) => region.x));
  const centerY = calculateMedian(regions.map((region) => region.y));
  const radius = Math.max(1, ...regions.map(({ x, y, length }) => Math.hypot(x - centerX, y - centerY) + length / 2));
  const normalization = composeTransforms(createTranslation(-centerX, -centerY), createScaling(1 / radius));

  let transform = composeTransforms(normalization, createRotation(-estimateTextAngle(regions)));
  for (const estimateTransform of [estimateRowTransform, estimateColumnTransform]) {
    transform = composeTransforms(transform, estimateTransform(transformRegions(regions, transform)));
  }
  return composeTransforms(transform, invertTransform(normalization));
}
