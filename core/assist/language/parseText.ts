import type { CornerPhase } from '../../records/feedback';
import type { Discipline } from '../../templates/catalog';
import { isBalanceSymptom, SYMPTOMS, type Complaint } from '../symptoms';
import { BARE_CONDITION_LEXICON, CONDITION_LEXICON } from './lexicon/conditions';
import { DISCIPLINE_LEXICONS } from './lexicon/disciplines';
import { HANDLING_LEXICON } from './lexicon/handling';
import {
  IMPLIED_PHASE_LEXICON,
  MOTORCYCLE_POSITION_LEXICON,
  PHASE_LEXICON,
  POSITION_LEXICON,
  SPEED_LEXICON,
  TURN_DIRECTION_LEXICON,
  type TurnDirection,
} from './lexicon/qualifiers';
import type { Term } from './lexicon/terms';
import { TIRE_AND_ENGINE_LEXICON } from './lexicon/tiresAndEngine';
import { compilePattern, findMatches, hasMatch, type Lexicon, type Match } from './patterns';
import { attachQualifiers } from './qualifiers';
import { resolveTerm } from './vagueTerms';

export interface ParsedText {
  complaints: Complaint[];
  /** "It is not loose": cancels a matching chip. */
  denials: Complaint[];
  goodPhases: CornerPhase[];
}

interface Mention {
  term: Match<Term>;
  complaints: Complaint[];
  turnDirections: TurnDirection[];
}

const NEGATION = compilePattern('((not|no) (too|much|exactly|at|about|go)?|rather than|instead of|cured|solved)$');
const FAILED_CURE = compilePattern('(not|to|how|what|help) (cure|solve)$');
const PAST_TENSE = compilePattern('was|were');

/** A snap after a push comes from the extra lock, and a kick after packing from the lost travel. */
const ROOT_CAUSES: Partial<Record<Term, Term>> = { snap: 'tight', kicking: 'packing' };

function isNegated(tokens: string[], term: Match<Term>): boolean {
  const precedingTokens = tokens.slice(Math.max(0, term.start - 2), term.start);
  return hasMatch(precedingTokens, NEGATION) && !hasMatch(precedingTokens, FAILED_CURE);
}

/** "Forward bite" is a complaint, unless it stands beside "good". */
function isPraised(term: Match<Term>, terms: Match<Term>[]): boolean {
  return (
    term.value === 'noDrive' &&
    terms.some(({ value, start, end }) => value === 'fine' && (start === term.end || end === term.start))
  );
}

function describesTrack({ complaints }: Mention): boolean {
  return complaints.some(({ symptom }) => SYMPTOMS[symptom].kind === 'condition');
}

/** In "it was tight, now it is loose", the first mention no longer holds. */
function isSuperseded(tokens: string[], mention: Mention, mentions: Mention[]): boolean {
  const nowIndex = tokens.indexOf('now', mention.term.end);
  const sentenceStart = tokens.lastIndexOf('.', mention.term.start) + 1;
  return (
    nowIndex >= 0 &&
    hasMatch(tokens.slice(sentenceStart, mention.term.end), PAST_TENSE) &&
    mentions.some(
      (other) => other.term.end >= nowIndex && other !== mention && describesTrack(other) === describesTrack(mention),
    )
  );
}

function isSecondary(mention: Mention, mentions: Mention[]): boolean {
  const cause = ROOT_CAUSES[mention.term.value];
  return mentions.some(({ term }) => term.start < mention.term.start && term.value === cause);
}

/** "Sketchy" or "sliding" with no location only colors a definite complaint beside it. */
function isMerelyDescriptive(mention: Mention, mentions: Mention[]): boolean {
  const isVague = ({ term, complaints }: Mention) =>
    !(term.value in SYMPTOMS) && complaints.every(({ phase, position }) => !phase && !position);
  const isHandling = ({ complaints }: Mention) =>
    complaints.some(({ symptom }) => SYMPTOMS[symptom].kind === 'handling');
  return isVague(mention) && mentions.some((other) => !isVague(other) && isHandling(other));
}

/** A balance that differs between left and right turns is a cross weight fault. */
function convertToCrossWeight({ complaints, turnDirections }: Mention): Complaint[] {
  if (turnDirections.length !== 1) return complaints;
  return complaints.map((complaint) => {
    if (!isBalanceSymptom(complaint.symptom)) return complaint;
    return { symptom: (complaint.symptom === 'tight') === (turnDirections[0] === 'left') ? 'crossHigh' : 'crossLow' };
  });
}

function listOrUnknown<Value>(values: Value[] = []): (Value | undefined)[] {
  return values.length > 0 ? values : [undefined];
}

function parseWithLexicon(tokens: string[], lexicon: Lexicon<Term>, discipline: Discipline): ParsedText {
  const terms = findMatches(tokens, lexicon).filter(({ value }) => value !== 'ignored');
  const conditionTerms = new Set(CONDITION_LEXICON.map(({ value }) => value));
  const vehicleTerms = terms.filter(({ value }) => !conditionTerms.has(value));
  const findQualifiers = <Value>(qualifierLexicon: Lexicon<Value[]>) =>
    attachQualifiers(tokens, vehicleTerms, findMatches(tokens, qualifierLexicon));
  const impliedPhases = findQualifiers(IMPLIED_PHASE_LEXICON);
  const phases = findQualifiers(PHASE_LEXICON).map((named, index) => (named.length > 0 ? named : impliedPhases[index]));
  const positions = findQualifiers(discipline === 'motorcycle' ? MOTORCYCLE_POSITION_LEXICON : POSITION_LEXICON);
  const speeds = findQualifiers(SPEED_LEXICON);
  const turnDirections = findQualifiers(TURN_DIRECTION_LEXICON);

  const mentions = terms.flatMap((term): Mention[] => {
    const { value } = term;
    if (value === 'fine' || value === 'ignored') return [];
    const index = vehicleTerms.indexOf(term);
    const speed = speeds[index]?.length === 1 ? speeds[index][0] : undefined;
    const locations = listOrUnknown(phases[index]).flatMap((phase) =>
      listOrUnknown(positions[index]).map((position) => ({ phase, position, speed })),
    );
    const complaints = locations.map((location) => ({
      ...location,
      symptom: resolveTerm(value, location, discipline),
    }));
    return [{ term, complaints, turnDirections: turnDirections[index] ?? [] }];
  });

  const affirmed = mentions.filter(({ term }) => !isNegated(tokens, term) && !isPraised(term, terms));
  const comparesTurnDirections = new Set(turnDirections.flat()).size === 2;
  return {
    complaints: affirmed
      .filter((mention) => !isSuperseded(tokens, mention, affirmed) && !isSecondary(mention, affirmed))
      .filter((mention) => !isMerelyDescriptive(mention, affirmed))
      .flatMap((mention) => (comparesTurnDirections ? convertToCrossWeight(mention) : mention.complaints)),
    denials: mentions.filter((mention) => !affirmed.includes(mention)).flatMap(({ complaints }) => complaints),
    goodPhases: vehicleTerms.flatMap((term, index) =>
      term.value === 'fine' && !isNegated(tokens, term) ? (phases[index] ?? []) : [],
    ),
  };
}

export function parseComplaintText(tokens: string[], discipline: Discipline): ParsedText {
  const disciplineLexicon = DISCIPLINE_LEXICONS[discipline] ?? [];
  const lexicon = [...disciplineLexicon, ...HANDLING_LEXICON, ...TIRE_AND_ENGINE_LEXICON, ...CONDITION_LEXICON];
  return parseWithLexicon(tokens, lexicon, discipline);
}

export function parseConditionsText(tokens: string[], discipline: Discipline): Complaint[] {
  return parseWithLexicon(tokens, [...CONDITION_LEXICON, ...BARE_CONDITION_LEXICON], discipline).complaints;
}
