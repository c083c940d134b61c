import { stemWord } from './stemming';
import { STOP_WORD_STEMS } from './tokenize';

/** Upper-case names that a pattern can use for a set of synonyms. */
const MACROS: Record<string, string> = {
  LACK: '(no|not find?|lack|lose|poor|bad|terrible|weak|less|limited|(need|want) (more|better|extra)?|(find|gain|add|increase|improve|give) more?|(for|to|how) (more|better)|struggle (for|with)|run out of|down on)',
  EXCESS: '(too much|too many|excess|excessive|(need|want) less|reduce|decrease|lessen|tone down|take away)',
  GRIP: '(grip|traction|bite|adhesion)',
  GAS: '(gas|throttle|power|pedal|trigger|accelerator)',
  HOT: '(hot|hotter|hottest|warmer|overheat|cook|burn|wear|chew|blister|feather|cord|shred|eat|scrub|scuff|destroy|bald|higher|highest)',
  TIRE: '(tire|front|rear|lf|rf|lr|rr|tread)',
  BUMP: '(bump|chop|whoop|rut|curb|kerb|ripple|hole|rock|root|square edge|washboard|rough|bumpy|roller)',
  TRACK: '(track|surface|circuit|course|layout|racetrack|asphalt|pavement|clay|carpet|dirt|condition|oval)',
};

/** Up to three words that neither end the clause nor negate it. */
const GAP_SOURCE = '(?:(?!(?:not|no|but|and|then) )[a-z0-9]\\S* ){0,3}?';

function compileSource(pattern: string): string {
  return pattern.replace(/[A-Z]+|[a-z0-9]+|[\s~#]|\((?!\?)/g, (symbol) => {
    if (symbol === '(') return '(?:';
    if (symbol === '~') return GAP_SOURCE;
    if (symbol === '#') return '(?:[0-9.]*[0-9] )';
    if (symbol.trim() === '') return '';

    const macro = MACROS[symbol];
    if (macro) return compileSource(macro);
    const stem = stemWord(symbol);
    if (STOP_WORD_STEMS.has(stem)) throw new Error(`Pattern "${pattern}" contains the stop word "${symbol}"`);
    return `(?:${stem} )`;
  });
}

/**
 * Compiles a pattern over whole words, in any inflection. The syntax is that of a regular expression, plus `~` for
 * a gap of up to three words, `#` for a number, and the names in `MACROS`.
 */
export function compilePattern(pattern: string): RegExp {
  return new RegExp(`\\b(?:${compileSource(pattern)})`, 'g');
}

export type Lexicon<Value> = { value: Value; expression: RegExp }[];

/** Each entry pairs a value with its comma-separated patterns. */
export function compileLexicon<Value>(entries: [Value, string][]): Lexicon<Value> {
  return entries.flatMap(([value, patterns]) =>
    patterns.split(',').map((pattern) => ({ value, expression: compilePattern(pattern) })),
  );
}

/** `start` and `end` are token indexes; `end` is exclusive. */
export interface Match<Value> {
  value: Value;
  start: number;
  end: number;
}

function countTokens(text: string): number {
  return text.split(' ').length - 1;
}

/** Returns non-overlapping matches in text order. The longer match wins, then the earlier lexicon entry. */
export function findMatches<Value>(tokens: string[], lexicon: Lexicon<Value>): Match<Value>[] {
  const text = `${tokens.join(' ')} `;
  const tokenIndexByOffset = new Map([...text.matchAll(/\S+/g)].map((token, index) => [token.index, index]));
  // `matchAll` copies its expression, which costs more than the search itself.
  const matchingEntries = lexicon.filter(({ expression }) => text.search(expression) >= 0);
  const candidates = matchingEntries.flatMap(({ value, expression }) =>
    [...text.matchAll(expression)].flatMap((match) => {
      const start = tokenIndexByOffset.get(match.index);
      return start === undefined ? [] : [{ value, start, end: start + countTokens(match[0]) }];
    }),
  );
  candidates.sort((first, second) => second.end - second.start - (first.end - first.start));

  const isClaimed = tokens.map(() => false);
  const matches: Match<Value>[] = [];
  for (const candidate of candidates) {
    if (isClaimed.slice(candidate.start, candidate.end).includes(true)) continue;
    isClaimed.fill(true, candidate.start, candidate.end);
    matches.push(candidate);
  }
  return matches.sort((first, second) => first.start - second.start);
}

export function hasMatch(tokens: string[], expression: RegExp): boolean {
  return `${tokens.join(' ')} `.search(expression) >= 0;
}
