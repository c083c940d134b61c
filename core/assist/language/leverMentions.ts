import type { Lever, MoveDirection } from '../knowledge/types';
import { compileLexicon, compilePattern, findMatches, hasMatch, type Lexicon, type Match } from './patterns';
import { tokenizeText } from './tokenize';

export interface LeverMention {
  lever: Lever;
  direction?: MoveDirection;
  /**
   * `explain`: "what does more stagger do?". `ask`: "which way on stagger?". `exclude`: "I can't change stagger".
   * `mention`: anything else.
   */
  intent: 'explain' | 'ask' | 'exclude' | 'mention';
}

const EXPLAIN = compilePattern(
  `what happen | effect | affect | explain | what if | purpose | tell about | what ~ (for|mean)$ | ^(what|whats) (?!should|to|change|adjustment|else|now|about)`,
);
const ASK = compilePattern('^(which|should|what|whats|how) | should | help | or');
const EXCLUDE = compilePattern(
  'not (to|allow to|want)? (change|adjust|touch|move|swap) | not adjustable | maxed | (out of|no more) adjustment',
);

const DIRECTION_LEXICON = compileLexicon<MoveDirection>([
  [
    'more',
    'more, add, increase, raise, higher, up, stiffer, stiffen, stiff, firmer, harder, bigger, larger, wider, widen, longer, lengthen, thicker, heavier',
  ],
  [
    'less',
    'less, reduce, decrease, remove, lower, drop, down, softer, soften, soft, smaller, narrower, narrow, shorter, shorten, thinner, lighter, take ~ out',
  ],
]);
/** Words such as "forward" whose direction only the lever's own `change` texts can tell. */
const LEVER_SPECIFIC_WORDS = new Set(
  tokenizeText('forward back rearward in out taller shorter richen lean faster slower tighten loosen'),
);

const lexiconByLever = new WeakMap<Lever, Lexicon<Lever>>();

function getLeverLexicon(lever: Lever): Lexicon<Lever> {
  const lexicon = lexiconByLever.get(lever) ?? compileLexicon([[lever, lever.terms]]);
  lexiconByLever.set(lever, lexicon);
  return lexicon;
}

function findDirection(sentence: string[], { value: lever, start, end }: Match<Lever>): MoveDirection | undefined {
  const nearbyTokens = sentence.slice(Math.max(0, start - 3), end + 2);
  const [genericDirection] = findMatches(nearbyTokens, DIRECTION_LEXICON);
  const hasDirectionTerm = (direction: MoveDirection) =>
    tokenizeText(lever[direction].change).some(
      (token) => LEVER_SPECIFIC_WORDS.has(token) && nearbyTokens.includes(token),
    );
  if (hasDirectionTerm('more') === hasDirectionTerm('less')) return genericDirection?.value;
  return hasDirectionTerm('more') ? 'more' : 'less';
}

function classifyIntent(sentence: string[]): LeverMention['intent'] {
  if (hasMatch(sentence, EXCLUDE)) return 'exclude';
  if (hasMatch(sentence, EXPLAIN)) return 'explain';
  return hasMatch(sentence, ASK) ? 'ask' : 'mention';
}

export function findLeverMentions(tokens: string[], levers: Lever[]): LeverMention[] {
  return findMatches(tokens, levers.flatMap(getLeverLexicon)).map((match) => {
    const sentenceStart = tokens.lastIndexOf('.', match.start) + 1;
    const sentence = tokens.slice(sentenceStart, [...tokens, '.'].indexOf('.', match.end));
    const localMatch = { ...match, start: match.start - sentenceStart, end: match.end - sentenceStart };
    return { lever: match.value, direction: findDirection(sentence, localMatch), intent: classifyIntent(sentence) };
  });
}
