import sharp from 'sharp';
import { ScanError } from '../scanner';
import type { GrayImage } from './grayImage';

export const MAX_PIXEL_COUNT = 25_000_000;
const MAX_DECODED_SIDE = 2400;
/** JPEG, PNG and WebP, matched against the hex of the first 12 bytes so that no other decoder sees the file. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function throwCorruptImage(cause: unknown): never {
  throw new ScanError('corruptImage', 'Image data cannot be decoded', { cause });
}

/** Reads only the header, so a refusal does not wait for the queue. */
export async function validateImage(bytes: Uint8Array): Promise<void> {
  if (!SUPPORTED_SIGNATURE.test(Buffer.from(bytes.subarray(0, 12)).toString('hex'))) {
    throw new ScanError('unsupportedImage', 'Image signature is not JPEG, PNG or WebP');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwCorruptImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ScanError('tooManyPixels', `Image size ${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`);
  }
}

export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  const { data, info } = await sharp(bytes, { limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true, failOn: 'error' })
    .flatten({ background: 'white' })
    .resize(MAX_DECODED_SIDE, MAX_DECODED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptImage);
  return { pixels: new Uint8ClampedArray(data), width: info.width, height: info.height };
}
