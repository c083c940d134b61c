import type { GrayImage } from './grayImage';

type Kernel = (center: number, left: number, right: number, above: number, below: number) => number;

function applyKernel({ pixels, width, height }: GrayImage, kernel: Kernel): GrayImage {
  const filtered = pixels.map((value, index) =>
    kernel(
      value,
      pixels[index - 1] ?? value,
      pixels[index + 1] ?? value,
      pixels[index - width] ?? value,
      pixels[index + width] ?? value,
    ),
  );
  return { pixels: filtered, width, height };
}

/** Approximates a Gaussian blur with a sigma of 1.1 pixels. */
export function blurImage(image: GrayImage): GrayImage {
  const calculateMean: Kernel = (center, left, right, above, below) => (center + left + right + above + below) / 5;
  return [calculateMean, calculateMean, calculateMean].reduce(applyKernel, image);
}

/** Thickens strokes by a pixel, which closes the gaps in seven-segment and dot-matrix digits. */
export function dilateText(image: GrayImage): GrayImage {
  const sorted = image.pixels.toSorted();
  const [dark = 0, background = 0, light = 0] = [0.02, 0.5, 0.98].map(
    (rank) => sorted[Math.floor(sorted.length * rank)],
  );
  return applyKernel(image, background - dark > light - background ? Math.min : Math.max);
}
