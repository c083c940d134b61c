import { foldText } from './foldText';

const LEADING_WORD_COUNT = 5;
const MAX_WORD_COUNT = 30;
const ELLIPSIS = { text: '…', isMatch: false };

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

/** The words of `text` around the first one that contains a term. */
export function buildExcerpt(text: string, terms: string[]): ExcerptWord[] {
  const words = text.match(/\S+/g) ?? [];
  const isMatch = (word: string) => terms.some((term) => foldText(word).includes(term));
  const startIndex = Math.max(words.findIndex(isMatch) - LEADING_WORD_COUNT, 0);
  const endIndex = startIndex + MAX_WORD_COUNT;
  return [
    ...(startIndex > 0 ? [ELLIPSIS] : []),
    ...words.slice(startIndex, endIndex).map((word) => ({ text: word, isMatch: isMatch(word) })),
    ...(endIndex < words.length ? [ELLIPSIS] : []),
  ];
}
