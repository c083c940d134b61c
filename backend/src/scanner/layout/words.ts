import type { Recognition } from '../recognition/decodeText';
import { getWidth, mergeBoxes, type Box } from './box';

/** A run of text without a wide gap, in page coordinates. */
export interface Word extends Box, Recognition {
  /** Words stacked within one card get different layers, and columns never span layers. */
  layer?: number;
  /** The words that a phrase was joined from. */
  parts?: Word[];
}

/** Words from left to right. */
export type Line = Word[];

export function hasTime({ text }: Recognition): boolean {
  return /\d ?[.,:'"] ?\d/.test(text);
}

export function hasDigit({ text }: Recognition): boolean {
  return /\d/.test(text);
}

export function joinWords(words: readonly Word[], separator: string = ' '): Word {
  return {
    ...words[0],
    ...mergeBoxes(words),
    text: words.map((word) => word.text).join(separator),
    confidence: Math.min(...words.map((word) => word.confidence)),
  };
}

/** Estimates each part's box from its share of the characters. */
export function splitWord(word: Word, separator: RegExp): Word[] {
  const characterWidth = getWidth(word) / word.text.length;
  let endIndex = 0;
  return word.text.split(separator).map((text) => {
    const startIndex = word.text.indexOf(text, endIndex);
    endIndex = startIndex + text.length;
    return {
      ...word,
      parts: undefined,
      text,
      left: word.left + startIndex * characterWidth,
      right: word.left + endIndex * characterWidth,
    };
  });
}
