import { isBalanceSymptom, SYMPTOMS, type Complaint, type SymptomKind } from '../symptoms';
import { IMPLIED_PHASE_LEXICON, PHASE_LEXICON, type TurnDirection } from './lexicon/qualifiers';
import type { Term } from './lexicon/terms';
import { compilePattern, findMatches, hasMatch, type Match } from './patterns';

// Decides which of the symptoms that a text names are complaints about the vehicle as it is now.

export interface Mention {
  term: Match<Term>;
  complaints: Complaint[];
  turnDirections: TurnDirection[];
}

const NEGATION_BEFORE = compilePattern(
  '((not|no) (too|much|exactly|at|about|go|more|sign of)?|rather than|instead of)$',
);
const NEGATION_AFTER = compilePattern('^(on|in|at)? (entry|exit|off|middle|center)? resolved');
const PAST_TENSE = compilePattern('was|were|last (week|weekend|round|run|race|time|night|session|year)');
const EXCEPTION_WORDS = ['only', 'except', 'until'];

/** A snap after a push comes from the extra lock, and a kick after packing from the lost travel. */
const ROOT_CAUSES: Partial<Record<Term, Term>> = { snap: 'tight', kicking: 'packing' };

/** A shorter tail, such as "now what?", does not describe a new state. */
const MIN_NEW_STATE_TOKEN_COUNT = 5;

export function isDenied(tokens: string[], term: Match<Term>, terms: Match<Term>[]): boolean {
  // "Forward bite" is a complaint, unless it stands beside "good".
  const isPraised =
    term.value === 'noDrive' &&
    terms.some(({ value, start, end }) => value === 'fine' && (start === term.end || end === term.start));
  return (
    isPraised ||
    hasMatch(tokens.slice(Math.max(0, term.start - 3), term.start), NEGATION_BEFORE) ||
    hasMatch(tokens.slice(term.end, term.end + 3), NEGATION_AFTER)
  );
}

/** "No push going in, only on power" affirms the denied symptom for another phase. */
export function resolveException(tokens: string[], mention: Mention, mentions: Mention[]): Mention[] {
  const sentenceTail = tokens.slice(mention.term.end, [...tokens, '.'].indexOf('.', mention.term.end));
  const exceptionIndex = sentenceTail.findIndex((token) => EXCEPTION_WORDS.includes(token));
  const hasOwnSymptom = mentions.some(
    ({ term }) => term.start >= mention.term.end && term.start < mention.term.end + sentenceTail.length,
  );
  if (exceptionIndex < 0 || hasOwnSymptom) return [];
  const matches = findMatches(sentenceTail.slice(exceptionIndex), [...IMPLIED_PHASE_LEXICON, ...PHASE_LEXICON]);
  const [phase] = matches.flatMap(({ value }) => value);
  return phase ? [{ ...mention, complaints: mention.complaints.map((complaint) => ({ ...complaint, phase })) }] : [];
}

function hasKind({ complaints }: Mention, kind: SymptomKind): boolean {
  return complaints.some(({ symptom }) => SYMPTOMS[symptom].kind === kind);
}

function isOpposite(...mentions: [Mention, Mention]): boolean {
  const [first, second] = mentions.map(({ complaints }) =>
    complaints.map(({ symptom }) => symptom).find(isBalanceSymptom),
  );
  return first !== undefined && second !== undefined && first !== second;
}

function isLocated({ complaints, turnDirections }: Mention): boolean {
  return turnDirections.length > 0 || complaints.some(({ phase, speed }) => phase ?? speed);
}

/** In "it was tight, now it is loose", the first mention no longer holds. */
function isSuperseded(tokens: string[], mention: Mention, mentions: Mention[]): boolean {
  const nowIndex = tokens.indexOf('now', mention.term.end);
  // In "it is loose now", the word belongs to the mention itself.
  if (nowIndex < 0 || [undefined, '.', ',', 'and', 'but'].includes(tokens[nowIndex + 1])) return false;

  const later = mentions.filter(({ term }) => term.end > nowIndex);
  if (later.some((other) => isOpposite(mention, other))) return true;

  const sentenceStart = tokens.lastIndexOf('.', mention.term.start) + 1;
  if (!hasMatch(tokens.slice(sentenceStart, nowIndex), PAST_TENSE)) return false;
  if (later.length === 0) return tokens.length - nowIndex >= MIN_NEW_STATE_TOKEN_COUNT;
  return later.some((other) => hasKind(other, 'condition') === hasKind(mention, 'condition'));
}

function isSecondary(mention: Mention, mentions: Mention[]): boolean {
  const earlier = mentions.filter(({ term }) => term.start < mention.term.start);
  // In "steps out at the apex and runs wide", the unlocated opposite is the consequence.
  const isConsequence = !isLocated(mention) && earlier.some((other) => isLocated(other) && isOpposite(mention, other));
  // Bouncing calls for less damping, unless the racer also says that there is too little.
  const isUnderdamped = mention.term.value === 'bouncing' && mentions.some(({ term }) => term.value === 'wallow');
  return isConsequence || isUnderdamped || earlier.some(({ term }) => term.value === ROOT_CAUSES[mention.term.value]);
}

/** "Sketchy" or "sliding" with no location adds nothing to a definite complaint beside it. */
function isMerelyDescriptive(mention: Mention, mentions: Mention[]): boolean {
  const isVague = ({ term, complaints }: Mention) =>
    !(term.value in SYMPTOMS) && complaints.every(({ phase, position }) => !phase && !position);
  return isVague(mention) && mentions.some((other) => !isVague(other) && hasKind(other, 'handling'));
}

export function selectCurrentMentions(tokens: string[], mentions: Mention[]): Mention[] {
  const current = mentions.filter((mention) => !isSuperseded(tokens, mention, mentions));
  return current.filter((mention) => !isSecondary(mention, current) && !isMerelyDescriptive(mention, current));
}
