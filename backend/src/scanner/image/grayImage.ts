import { invertTransform, transformPoint, type Homography } from './homography';

export interface Size {
  width: number;
  height: number;
}

export interface GrayImage extends Size {
  pixels: Uint8ClampedArray;
}

const MAX_SAMPLES_PER_AXIS = 4;

/** Coordinates outside the image take the nearest edge pixel. */
function sampleBilinear({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const weightX = clampedX - column;
  const weightY = clampedY - row;
  const topIndex = row * width + column;
  const bottomIndex = weightY > 0 ? topIndex + width : topIndex;
  const step = weightX > 0 ? 1 : 0;
  const top = (pixels[topIndex] ?? 0) * (1 - weightX) + (pixels[topIndex + step] ?? 0) * weightX;
  const bottom = (pixels[bottomIndex] ?? 0) * (1 - weightX) + (pixels[bottomIndex + step] ?? 0) * weightX;
  return top * (1 - weightY) + bottom * weightY;
}

/** A reduction needs several samples per output pixel, or thin strokes alias. */
function countSamplesPerAxis(toSource: Homography, { width, height }: Size): number {
  const center = transformPoint(toSource, { x: width / 2, y: height / 2 });
  const below = transformPoint(toSource, { x: width / 2, y: height / 2 + 1 });
  const reduction = Math.hypot(below.x - center.x, below.y - center.y);
  return Math.min(Math.max(Math.round(reduction), 1), MAX_SAMPLES_PER_AXIS);
}

/** `transform` maps source coordinates to output coordinates. */
export function warpImage(source: GrayImage, transform: Homography, { width, height }: Size): GrayImage {
  const toSource = invertTransform(transform);
  const [a, b, c, d, e, f, g, h, i] = toSource;
  const sampleCount = countSamplesPerAxis(toSource, { width, height });
  const step = 1 / sampleCount;
  const pixels = new Uint8ClampedArray(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let sum = 0;
      for (let y = row + step / 2; y < row + 1; y += step) {
        for (let x = column + step / 2; x < column + 1; x += step) {
          const depth = g * x + h * y + i;
          sum += sampleBilinear(source, (a * x + b * y + c) / depth, (d * x + e * y + f) / depth);
        }
      }
      pixels[row * width + column] = sum * step * step;
    }
  }
  return { pixels, width, height };
}
