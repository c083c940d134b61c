import { MAX_QUESTION_LENGTH } from '../context';
import { PHRASE_REWRITES, PUNCTUATION_REWRITES, type Rewrite } from './rewrites';
import { correctSpelling } from './spelling';
import { stemWord } from './stemming';

/** Words that carry no meaning for the lexicon. Dropping them keeps its patterns short. */
export const STOP_WORD_STEMS = new Set(
  `a an the my our his her its it i im ive we me us this that these those is are am be been being has have had do
  does did will would can could get feel seem keep really real very just little slightly somewhat pretty quite
  super so kinda sorta still always also even like way bike car kart buggy thing any some all constantly
  completely totally suddenly badly there theres their they them em he she hes shes him you actually almost basically literally`
    .split(/\s+/)
    .map(stemWord),
);

/** Longer than any word of the lexicon. Bounds the cost of stemming arbitrary input. */
const MAX_WORD_LENGTH = 24;

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function splitWords(text: string): string[] {
  return text.split(' ').filter((word) => word !== '' && word.length <= MAX_WORD_LENGTH);
}

/** Returns word stems, numbers, `,` and `.`. Parsing is quadratic, so a long note is read only to the question limit. */
export function tokenizeText(text: string): string[] {
  const words = splitWords(applyRewrites(text.slice(0, MAX_QUESTION_LENGTH).toLowerCase(), PUNCTUATION_REWRITES)).map(
    correctSpelling,
  );
  return splitWords(applyRewrites(words.join(' '), PHRASE_REWRITES))
    .map(stemWord)
    .filter((stem) => !STOP_WORD_STEMS.has(stem));
}
