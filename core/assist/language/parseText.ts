import type { CornerPhase } from '../../records/feedback';
import type { Discipline } from '../../templates/catalog';
import { isBalanceSymptom, SYMPTOM_IDS, SYMPTOMS, type Complaint, type Position } from '../symptoms';
import { findCue } from './cues';
import { BALANCE_LEXICON } from './lexicon/balance';
import { BARE_CONDITION_LEXICON, CONDITION_LEXICON } from './lexicon/conditions';
import { DISCIPLINE_LEXICONS } from './lexicon/disciplines';
import {
  IMPLIED_PHASE_LEXICON,
  MOTORCYCLE_POSITION_LEXICON,
  PHASE_LEXICON,
  POSITION_LEXICON,
  SPEED_LEXICON,
  TURN_DIRECTION_LEXICON,
} from './lexicon/qualifiers';
import { RIDE_LEXICON } from './lexicon/ride';
import type { Term } from './lexicon/terms';
import { TIRE_AND_ENGINE_LEXICON } from './lexicon/tiresAndEngine';
import { isDenied, resolveException, selectCurrentMentions, type Mention } from './mentions';
import { findMatches, type Lexicon, type Match } from './patterns';
import { attachQualifiers } from './qualifiers';
import { resolveTerm } from './vagueTerms';

export interface ParsedText {
  complaints: Complaint[];
  /** "It is not loose": cancels a matching chip. */
  denials: Complaint[];
  goodPhases: CornerPhase[];
}

const CONDITION_TERMS = new Set(CONDITION_LEXICON.map(({ value }) => value));
const LOCAL_TERMS = new Set<Term | undefined>(SYMPTOM_IDS.filter((symptom) => SYMPTOMS[symptom].isLocal));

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

/** "The fork is harsh and packs down" names its end once. */
function inheritSolePosition(positions: Position[][], terms: Match<Term>[]): Position[][] {
  const named = [...new Set(positions.filter((_, index) => terms[index]?.value !== 'fine').flat())];
  return positions.map((own, index) =>
    own.length === 0 && named.length === 1 && LOCAL_TERMS.has(terms[index]?.value) ? named : own,
  );
}

function parseTerms(tokens: string[], matches: Match<Term>[], discipline: Discipline): ParsedText {
  const terms = matches.filter(({ value }) => value !== 'ignored');
  const vehicleTerms = terms.filter(({ value }) => !CONDITION_TERMS.has(value));
  const findQualifiers = <Value>(qualifierLexicon: Lexicon<Value[]>) =>
    attachQualifiers(tokens, vehicleTerms, findMatches(tokens, qualifierLexicon));
  const impliedPhases = findQualifiers(IMPLIED_PHASE_LEXICON);
  const phases = findQualifiers(PHASE_LEXICON).map((named, index) => (named.length > 0 ? named : impliedPhases[index]));
  const positions = inheritSolePosition(
    findQualifiers(discipline === 'motorcycle' ? MOTORCYCLE_POSITION_LEXICON : POSITION_LEXICON),
    vehicleTerms,
  );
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

  const denied = mentions.filter(({ term }) => isDenied(tokens, term, terms));
  const affirmed = mentions.flatMap((mention) =>
    denied.includes(mention) ? resolveException(tokens, mention, mentions) : mention,
  );
  const comparesTurnDirections = new Set(turnDirections.flat()).size === 2;
  return {
    complaints: selectCurrentMentions(tokens, affirmed).flatMap((mention) =>
      comparesTurnDirections ? convertToCrossWeight(mention) : mention.complaints,
    ),
    denials: denied.flatMap(({ complaints }) => complaints),
    goodPhases: vehicleTerms.flatMap((term, index) =>
      term.value === 'fine' && !isDenied(tokens, term, terms) ? (phases[index] ?? []) : [],
    ),
  };
}

export function parseComplaintText(tokens: string[], discipline: Discipline): ParsedText {
  const disciplineLexicon = DISCIPLINE_LEXICONS[discipline] ?? [];
  const lexicon = [
    ...disciplineLexicon,
    ...BALANCE_LEXICON,
    ...RIDE_LEXICON,
    ...TIRE_AND_ENGINE_LEXICON,
    ...CONDITION_LEXICON,
  ];
  return parseTerms(tokens, findMatches(tokens, lexicon), discipline);
}

export function parseConditionsText(tokens: string[], discipline: Discipline): Complaint[] {
  return parseTerms(tokens, findMatches(tokens, [...CONDITION_LEXICON, ...BARE_CONDITION_LEXICON]), discipline)
    .complaints;
}

/** A second reading by loosely ordered key words, for a text in which `parseComplaintText` finds nothing. */
export function parseCues(tokens: string[], discipline: Discipline): Complaint[] {
  // Praise stays a term, so that it keeps its phase: "needs more initial, exit is fine".
  const praise = findMatches(tokens, BALANCE_LEXICON).filter(({ value }) => value === 'fine');
  const terms = [...praise, ...findCue(tokens)].sort((first, second) => first.start - second.start);
  return parseTerms(tokens, terms, discipline).complaints;
}
