import type { Match } from './patterns';

const SENTENCE_BREAKS = new Set(['.']);
const CLAUSE_BREAKS = new Set([',', 'but', 'then', 'yet', 'though', 'although', 'however', 'now', 'except']);
const CONJUNCTIONS = new Set(['and', 'with', 'plu', 'or']);

/** A run of tokens with at most one term in it. `end` is exclusive. */
interface Clause {
  start: number;
  end: number;
  sentenceIndex: number;
  termIndex?: number;
}

function splitAtBreaks(tokens: string[]): Clause[] {
  const clauses: Clause[] = [];
  let start = 0;
  let sentenceIndex = 0;
  [...tokens, '.'].forEach((token, index) => {
    if (!SENTENCE_BREAKS.has(token) && !CLAUSE_BREAKS.has(token)) return;
    clauses.push({ start, end: index, sentenceIndex });
    start = index;
    if (SENTENCE_BREAKS.has(token)) sentenceIndex += 1;
  });
  return clauses;
}

function isInside(match: Match<unknown>, clause: Clause): boolean {
  return match.start >= clause.start && match.start < clause.end;
}

/** Splits "tight in and loose off" at the conjunction, and "entry tight exit loose" by its word order. */
function splitBetweenTerms(clause: Clause, tokens: string[], terms: Match<unknown>[], qualifiers: Match<unknown>[]) {
  const ownTerms = terms.filter((term) => isInside(term, clause));
  const [firstTerm] = ownTerms;
  if (!firstTerm) return [clause];

  const isQualifierFirst = qualifiers.some(
    (qualifier) => isInside(qualifier, clause) && qualifier.end <= firstTerm.start,
  );
  let start = clause.start;
  return ownTerms.map((term, index): Clause => {
    const nextTerm = ownTerms[index + 1];
    let end = clause.end;
    if (nextTerm) {
      const conjunctionOffset = tokens
        .slice(term.end, nextTerm.start)
        .findLastIndex((token) => CONJUNCTIONS.has(token));
      const wordOrderEnd = isQualifierFirst ? term.end : nextTerm.start;
      end = conjunctionOffset >= 0 ? term.end + conjunctionOffset : wordOrderEnd;
    }
    const part = { start, end, sentenceIndex: clause.sentenceIndex, termIndex: terms.indexOf(term) };
    start = end;
    return part;
  });
}

/**
 * Returns the qualifier values of each term. A term takes those in its own clause. The qualifiers of a clause with
 * no term ("On entry, it is loose") go to the nearest term that has none, preferring the same sentence.
 */
export function attachQualifiers<Value>(tokens: string[], terms: Match<unknown>[], qualifiers: Match<Value[]>[]) {
  const clauses = splitAtBreaks(tokens).flatMap((clause) => splitBetweenTerms(clause, tokens, terms, qualifiers));
  const listValues = (clause: Clause) => [
    ...new Set(qualifiers.filter((qualifier) => isInside(qualifier, clause)).flatMap(({ value }) => value)),
  ];
  const termClauses = clauses.filter((clause) => clause.termIndex !== undefined);
  const freeClauses = clauses.filter((clause) => clause.termIndex === undefined && listValues(clause).length > 0);

  return termClauses.map((clause) => {
    const ownValues = listValues(clause);
    if (ownValues.length > 0) return ownValues;

    const measureDistance = (other: Clause) =>
      Math.abs(other.sentenceIndex - clause.sentenceIndex) * tokens.length + Math.abs(other.start - clause.start);
    const [nearest] = [...freeClauses].sort((first, second) => measureDistance(first) - measureDistance(second));
    return nearest ? listValues(nearest) : [];
  });
}
