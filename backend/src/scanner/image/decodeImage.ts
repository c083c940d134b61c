import sharp from 'sharp';
import { TimingError } from '@crossweight/core/timing/failures';
import { MAX_IMAGE_PIXELS } from '@crossweight/core/timing/limits';
import type { GrayImage } from './grayImage';

const MAX_DECODED_SIDE = 2400;
/** JPEG, PNG and WebP, matched against the hex of the first 12 bytes so that no other decoder sees the file. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function throwCorruptImage(cause: unknown): never {
  throw new TimingError('corrupt_image', { cause });
}

/** Reads only the header, so a refusal does not wait for the queue. */
export async function validateImage(bytes: Uint8Array): Promise<void> {
  if (!SUPPORTED_SIGNATURE.test(Buffer.from(bytes.subarray(0, 12)).toString('hex'))) {
    throwCorruptImage('Image signature is not JPEG, PNG or WebP');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwCorruptImage);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new TimingError('image_too_large', { cause: `Image size is ${width}x${height}` });
  }
}

export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  const { data, info } = await sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true, failOn: 'error' })
    .flatten({ background: 'white' })
    .resize(MAX_DECODED_SIDE, MAX_DECODED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptImage);
  return { pixels: new Uint8ClampedArray(data), width: info.width, height: info.height };
}
