import { calculateMedian } from '@crossweight/core/laps/statistics';
import type { GrayImage } from '../image/grayImage';
import { composeTransforms, createScaling } from '../image/homography';
import type { Page } from '../image/page';
import { getHeight, getWidth, type Box } from '../layout/box';
import type { Word } from '../layout/words';
import { shrinkBoxesToInk } from './inkBoxes';
import { locateText } from './locateText';
import type { Models } from './models';
import { recognizeBoxes } from './recognizeText';

const ORIENTATION_SAMPLE_SIZE = 6;
const MIN_CHARACTER_CONFIDENCE = 0.5;
const UPRIGHT_CONFIDENCE = 0.95;

/** Icons and specks are read as one uncertain character. */
function isText({ text, confidence }: Word): boolean {
  return confidence > (text.length === 1 ? MIN_CHARACTER_CONFIDENCE : 0);
}

function rotateBoxHalfTurn({ left, right, top, bottom }: Box): Box {
  return { left: -right, right: -left, top: -bottom, bottom: -top };
}

function getMedianConfidence(words: readonly Word[]): number {
  return calculateMedian(words.map((word) => word.confidence));
}

/** Geometry cannot tell an upside-down page from an upright one, so this reads a sample both ways. */
async function orientPage(page: Page, boxes: Box[], models: Models): Promise<{ page: Page; boxes: Box[] }> {
  const wideBoxes = boxes.filter((box) => getWidth(box) > 2 * getHeight(box) && getWidth(box) < 12 * getHeight(box));
  const stride = Math.ceil(wideBoxes.length / ORIENTATION_SAMPLE_SIZE);
  const sample = wideBoxes.filter((_, index) => index % stride === 0);
  const confidence = getMedianConfidence(await recognizeBoxes(page, sample, models));
  if (confidence >= UPRIGHT_CONFIDENCE) return { page, boxes };

  const rotatedPage = { ...page, transform: composeTransforms(page.transform, createScaling(-1)) };
  const rotatedConfidence = getMedianConfidence(
    await recognizeBoxes(rotatedPage, sample.map(rotateBoxHalfTurn), models),
  );
  return rotatedConfidence > confidence ? { page: rotatedPage, boxes: boxes.map(rotateBoxHalfTurn) } : { page, boxes };
}

export async function readWords(image: GrayImage, models: Models): Promise<{ page: Page; words: Word[] }> {
  const located = await locateText(image, models);
  const { page, boxes } = await orientPage(located.page, shrinkBoxesToInk(located.page, located.boxes), models);
  const words = await recognizeBoxes(page, boxes, models);
  return { page, words: words.filter(isText) };
}
