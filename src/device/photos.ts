import type { CropBox } from '@crossweight/core/timing/cropBox';
import { TimingError } from '@crossweight/core/timing/failures';
import { MAX_IMAGE_PIXELS } from '@crossweight/core/timing/limits';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { readUriBytes } from './uriBytes';

const MAX_SCAN_SIDE = 1600;
const MAX_SCAN_BYTES = 500 * 1024;
const JPEG_QUALITIES = [0.92, 0.8, 0.65, 0.5, 0.35, 0.2];

export type PhotoSource = 'camera' | 'gallery';

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export class PhotoAccessError extends Error {}

function throwCorruptImage(cause: unknown): never {
  throw new TimingError('corrupt_image', { cause });
}

function throwPickerError(cause: unknown): never {
  if (cause instanceof Error && 'code' in cause && /permission/i.test(String(cause.code))) {
    throw new PhotoAccessError('The system denied access to the picker.', { cause });
  }
  return throwCorruptImage(cause);
}

function validatePhoto({ uri, width, height }: Photo): Photo {
  if (width <= 0 || height <= 0) throw new TimingError('corrupt_image');
  if (width * height > MAX_IMAGE_PIXELS) throw new TimingError('image_too_large');
  return { uri, width, height };
}

/** Resolves to `null` when cancelled. The system photo picker needs no permission; the camera does. */
export async function pickPhoto(source: PhotoSource): Promise<Photo | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new PhotoAccessError('The camera permission is denied.');
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ['images'], quality: 1 }).catch(throwPickerError)).assets?.[0];
  return asset ? validatePhoto(asset) : null;
}

/** Android may destroy the app behind the camera. The photo is then delivered here, once. */
export async function recoverPendingPhoto(): Promise<Photo | null> {
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? validatePhoto(asset) : null;
}

export async function rotatePhoto({ uri }: Photo): Promise<Photo> {
  const image = await ImageManipulator.manipulate(uri).rotate(90).renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 1 }).finally(() => image.release());
}

async function encodeJpeg(image: ImageRef): Promise<Uint8Array<ArrayBuffer>> {
  let bytes = new Uint8Array();
  for (const quality of JPEG_QUALITIES) {
    bytes = await readUriBytes((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
    if (bytes.length <= MAX_SCAN_BYTES) break;
  }
  return bytes;
}

/** Crops at full resolution, then reduces the result to a JPEG of at most 1600 px and about 500 KB. */
export async function prepareScan(photo: Photo, box: CropBox): Promise<Uint8Array<ArrayBuffer>> {
  const width = Math.max(1, Math.floor((box.right - box.left) * photo.width));
  const height = Math.max(1, Math.floor((box.bottom - box.top) * photo.height));
  const origin = { originX: Math.floor(box.left * photo.width), originY: Math.floor(box.top * photo.height) };
  const context = ImageManipulator.manipulate(photo.uri).crop({ ...origin, width, height });
  if (Math.max(width, height) > MAX_SCAN_SIDE) {
    context.resize(width > height ? { width: MAX_SCAN_SIDE } : { height: MAX_SCAN_SIDE });
  }
  const image = await context.renderAsync().catch(throwCorruptImage);
  return encodeJpeg(image).finally(() => image.release());
}
