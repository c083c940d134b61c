import { getHeight, getWidth, type Box } from '../layout/box';
import { warpImage, type GrayImage, type Size } from './grayImage';
import { composeTransforms, createScaling, createTranslation, type Homography } from './homography';

/** A photo with the transform from its pixels to page coordinates, in which rows and columns are axis-aligned. */
export interface Page {
  image: GrayImage;
  transform: Homography;
}

/** Resamples `box`, in page coordinates, from the original pixels, so text is interpolated only once. */
export function cropPage({ image, transform }: Page, box: Box, size: Size): GrayImage {
  const scaling = createScaling(size.width / getWidth(box), size.height / getHeight(box));
  return warpImage(image, composeTransforms(transform, createTranslation(-box.left, -box.top), scaling), size);
}
