import type { GrayImage } from '../image/grayImage';
import { cropPage, type Page } from '../image/page';
import { getHeight, getWidth, padBox, type Box } from '../layout/box';
import { decodeText, type Recognition } from './decodeText';
import type { Models } from './models';

/** Paddings are in text heights. */
export interface CropStyle {
  paddingX: number;
  paddingY: number;
  stretchX: number;
  filters: ((crop: GrayImage) => GrayImage)[];
}

const DEFAULT_CROP_STYLE: CropStyle = { paddingX: 0.25, paddingY: 0.3, stretchX: 1, filters: [] };

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 48;
const MAX_INPUT_WIDTH = 1600;
const BATCH_SIZE = 6;

function cropText(page: Page, box: Box, style: CropStyle): GrayImage {
  const padded = padBox(box, getHeight(box) * style.paddingX, getHeight(box) * style.paddingY);
  const width = Math.ceil((getWidth(padded) / getHeight(padded)) * INPUT_HEIGHT * style.stretchX);
  const crop = cropPage(page, padded, { width: Math.min(width, MAX_INPUT_WIDTH), height: INPUT_HEIGHT });
  return style.filters.reduce((image, applyFilter) => applyFilter(image), crop);
}

/** The model was trained with mid-gray padding on the right. */
function padCrop(crop: GrayImage, width: number): GrayImage {
  const pixels = new Uint8ClampedArray(width * crop.height).fill(128);
  for (let row = 0; row < crop.height; row++) {
    pixels.set(crop.pixels.subarray(row * crop.width, (row + 1) * crop.width), row * width);
  }
  return { pixels, width, height: crop.height };
}

/** Returns each box with its text, in the order given. */
export async function recognizeBoxes(
  page: Page,
  boxes: readonly Box[],
  models: Models,
  style: CropStyle = DEFAULT_CROP_STYLE,
): Promise<(Box & Recognition)[]> {
  const entries = boxes.map((box, index) => ({ box, index, crop: cropText(page, box, style) }));
  // Crops of similar width share a batch, which minimizes padding.
  entries.sort((first, second) => first.crop.width - second.crop.width);

  const results: (Box & Recognition)[] = [];
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = entries.slice(start, start + BATCH_SIZE);
    const width = Math.max(MIN_INPUT_WIDTH, ...batch.map(({ crop }) => Math.ceil(crop.width / 16) * 16));
    const inputs = batch.map(({ crop }) => padCrop(crop, width));
    const output = await models.runRecognition(inputs, { width, height: INPUT_HEIGHT });
    const stride = output.length / batch.length;
    batch.forEach(({ box, index }, batchIndex) => {
      const probabilities = output.subarray(batchIndex * stride, (batchIndex + 1) * stride);
      results[index] = { ...box, ...decodeText(probabilities, models.alphabet) };
    });
  }
  return results;
}
