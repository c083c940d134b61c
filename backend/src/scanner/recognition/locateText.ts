import type { GrayImage } from '../image/grayImage';
import { composeTransforms, createScaling, createTranslation, invertTransform, type Point } from '../image/homography';
import { cropPage, type Page } from '../image/page';
import { createBox, getHeight, getWidth, isIntersecting, mergeBoxes, padBox, type Box } from '../layout/box';
import { estimateRectification, getMedianThickness, transformRegions } from '../layout/perspective';
import type { Models } from './models';
import { findComponents, fitHorizontalRegion, fitOrientedRegion, type TextRegion } from './textRegions';

export interface LocatedText {
  page: Page;
  boxes: Box[];
}

const COARSE_PIXEL_COUNT = 900_000;
const MAX_COARSE_SCALE = 1.5;
const MAX_FINE_PIXEL_COUNT = 1_700_000;
/** The region thickness, in pixels, at which the detector separates cells best. */
const TARGET_THICKNESS = 26;
const SIZE_MULTIPLE = 32;

function convertRegionToBox({ x, y, length, thickness }: TextRegion): Box {
  return createBox(x, y, length, thickness);
}

function calculateScale(box: Box, pixelCount: number): number {
  return Math.sqrt(pixelCount / (getWidth(box) * getHeight(box)));
}

/** The returned page has the coordinates of the components. */
async function detectComponents(
  source: Page,
  bounds: Box,
  scale: number,
  models: Models,
): Promise<{ page: Page; components: Point[][] }> {
  const roundUp = (length: number) => Math.ceil((length * scale) / SIZE_MULTIPLE) * SIZE_MULTIPLE;
  const size = { width: roundUp(getWidth(bounds)), height: roundUp(getHeight(bounds)) };
  const transform = composeTransforms(
    source.transform,
    createTranslation(-bounds.left, -bounds.top),
    createScaling(scale),
  );
  const page = { ...source, transform };
  const input = cropPage(page, { left: 0, top: 0, right: size.width, bottom: size.height }, size);
  return { page, components: findComponents(await models.runDetection([input], size), size) };
}

/** Detects twice: once to find the perspective and text size, then on the rectified text area. */
export async function locateText(image: GrayImage, models: Models): Promise<LocatedText> {
  const photo = { image, transform: createScaling(1) };
  const photoBounds = { left: 0, top: 0, right: image.width, bottom: image.height };
  const coarseScale = Math.min(calculateScale(photoBounds, COARSE_PIXEL_COUNT), MAX_COARSE_SCALE);
  const coarse = await detectComponents(photo, photoBounds, coarseScale, models);
  if (coarse.components.length === 0) return { page: photo, boxes: [] };

  const coarseRegions = coarse.components.map(fitOrientedRegion);
  const rectification = estimateRectification(coarseRegions);
  const regions = transformRegions(coarseRegions, rectification);
  const thickness = getMedianThickness(regions);
  // The wide margin takes in a column of single digits that the coarse pass missed.
  const bounds = padBox(mergeBoxes(regions.map(convertRegionToBox)), 4 * thickness, 2 * thickness);
  const scale = Math.min(TARGET_THICKNESS / thickness, calculateScale(bounds, MAX_FINE_PIXEL_COUNT));
  const rectified = { image, transform: composeTransforms(coarse.page.transform, rectification) };
  const fine = await detectComponents(rectified, bounds, scale, models);

  const correction = estimateRectification(fine.components.map(fitOrientedRegion));
  const page = { image, transform: composeTransforms(fine.page.transform, correction) };
  const boxes = transformRegions(fine.components.map(fitHorizontalRegion), correction).map(convertRegionToBox);
  // Each pass misses other lone digits.
  const coarseToPage = composeTransforms(invertTransform(coarse.page.transform), page.transform);
  const missedBoxes = transformRegions(coarseRegions, coarseToPage)
    .filter((region) => region.length < 2 * region.thickness)
    .map(({ x, y, length }) => createBox(x, y, length, length))
    .filter((box) => !boxes.some((other) => isIntersecting(box, other)));
  return { page, boxes: [...boxes, ...missedBoxes] };
}
