import { distance } from 'fastest-levenshtein';
import { stemWord } from './stemming';

/** Misspellings that are too short, or too far from the word, for edit distance. */
const MISSPELLINGS = new Map(
  Object.entries({
    tite: 'tight',
    tigh: 'tight',
    tigt: 'tight',
    tght: 'tight',
    tiht: 'tight',
    loosing: 'losing',
    looses: 'loses',
    luse: 'loose',
    thru: 'through',
    enuf: 'enough',
    ruff: 'rough',
    frnt: 'front',
    exti: 'exit',
    hope: 'wish',
    hoping: 'wish',
  }),
);

/** Only these are correction targets. A larger list would turn ordinary English into symptoms. */
const KEYWORDS = `
  loose tight push pushes pushing plows plowing understeer understeers understeering oversteer oversteers
  oversteering entry entering middle center apex exit exiting corner corners throttle braking brakes traction
  unstable twitchy nervous sliding spinning wheelspin bouncing bounces hopping chatter chatters chattering
  bottoming bottoms packing headshake wallows wallowing harsh bicycling wheelie bogging limiter slick slicking
  tacky rubbered greasy stagger camber caster pressure pressures rebound compression spring springs front rear
  steering rotate rotation acceleration accelerating straight sideways grip drive turn bumps bumpy washes
  overheating sluggish`
  .trim()
  .split(/\s+/);

/** Real words within one edit of a keyword. */
const PROTECTED_STEMS = new Set(
  `lose looser loosen louse posh plush pulling putting playing muddle canter exist exciting breaking baking
  banking backing brakes brave spanning hoping hooping hosting charter clatter chapter chatted picking parking
  pacing harsher begging bugging boxing limited limit slice slack stick sticking slicker slicks slicing slipping
  siding tacked track tracky faster caster cater chamber camper career sprint string sprung sparing frost font
  read real near staring stirring steeping driver drove dried wishes wastes washer watches lumps jumps turd
  bottle button wheel wheeled swallow nerves tights tighter tighten pushed exact centered cornered compressor
  stager fraction enter every`
    .split(/\s+/)
    .map(stemWord),
);
const KEYWORD_STEMS = new Set(KEYWORDS.map(stemWord));

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function isTypoOf(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0] || Math.abs(word.length - keyword.length) > 2) return false;
  const editCount = distance(word, keyword);
  const isTransposition = editCount === 2 && sortLetters(word) === sortLetters(keyword);
  return isTransposition || (editCount === 1 && word.length >= 5) || (editCount === 2 && keyword.length >= 9);
}

export function correctSpelling(word: string): string {
  const listedCorrection = MISSPELLINGS.get(word);
  if (listedCorrection) return listedCorrection;

  const stem = stemWord(word);
  if (word.length < 4 || KEYWORD_STEMS.has(stem) || PROTECTED_STEMS.has(stem)) return word;
  return KEYWORDS.find((keyword) => isTypoOf(word, keyword)) ?? word;
}
