import type { Size } from '../image/grayImage';
import type { Point } from '../image/homography';

/** An oriented rectangle around a run of text. `length` is measured along `angle`. */
export interface TextRegion extends Point {
  length: number;
  thickness: number;
  /** Radians, from -π/2 to π/2. */
  angle: number;
}

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.45;
const MIN_PIXEL_COUNT = 6;
/** The detector marks a shrunken core of the text; this is the ratio by which DBNet expands it. */
const UNCLIP_RATIO = 1.6;

/** Flood fill that zeroes the pixels it visits. */
function extractComponent(probabilities: Float32Array, width: number, startIndex: number) {
  const points: Point[] = [];
  const stack = [startIndex];
  let probabilitySum = 0;
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const probability = probabilities[index] ?? 0;
    if (probability < PIXEL_THRESHOLD) continue;
    probabilities[index] = 0;
    probabilitySum += probability;
    const column = index % width;
    points.push({ x: column + 0.5, y: Math.floor(index / width) + 0.5 });
    stack.push(index - width, index + width);
    if (column > 0) stack.push(index - 1);
    if (column < width - 1) stack.push(index + 1);
  }
  return { points, meanProbability: probabilitySum / points.length };
}

/** Splits the detector's probability map into connected components. */
export function findComponents(probabilityMap: Float32Array, { width }: Size): Point[][] {
  const probabilities = probabilityMap.slice();
  const components: Point[][] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if ((probabilities[index] ?? 0) < PIXEL_THRESHOLD) continue;
    const { points, meanProbability } = extractComponent(probabilities, width, index);
    if (points.length >= MIN_PIXEL_COUNT && meanProbability >= MIN_MEAN_PROBABILITY) components.push(points);
  }
  return components;
}

function calculateMoments(points: readonly Point[]) {
  const calculateMean = (getValue: (point: Point) => number) =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const x = calculateMean((point) => point.x);
  const y = calculateMean((point) => point.y);
  return {
    x,
    y,
    varianceX: calculateMean((point) => (point.x - x) ** 2),
    varianceY: calculateMean((point) => (point.y - y) ** 2),
    covariance: calculateMean((point) => (point.x - x) * (point.y - y)),
  };
}

/** The unclipped size of the rectangle that has these variances along its two axes. */
function calculateExtent(lengthVariance: number, thicknessVariance: number) {
  const length = Math.sqrt(12 * lengthVariance + 1);
  const thickness = Math.sqrt(12 * thicknessVariance + 1);
  const expansion = (UNCLIP_RATIO * length * thickness) / (length + thickness);
  return { length: length + expansion, thickness: thickness + expansion };
}

export function fitOrientedRegion(points: readonly Point[]): TextRegion {
  const { x, y, varianceX, varianceY, covariance } = calculateMoments(points);
  const meanVariance = (varianceX + varianceY) / 2;
  const deviation = Math.hypot((varianceX - varianceY) / 2, covariance);
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return { x, y, angle, ...calculateExtent(meanVariance + deviation, meanVariance - deviation) };
}

export function fitHorizontalRegion(points: readonly Point[]): TextRegion {
  const { x, y, varianceX, varianceY } = calculateMoments(points);
  return { x, y, angle: 0, ...calculateExtent(varianceX, varianceY) };
}
