export interface Alphabet {
  classCount: number;
  /** The model's output classes for each character. The CTC blank is `''`. */
  classesByCharacter: ReadonlyMap<string, readonly number[]>;
}

export interface Recognition {
  text: string;
  /** The lowest probability among the digits, or among the letters if there is no digit. */
  confidence: number;
}

/** The model tends to drop spaces and small separators, so these are favored over the blank. */
const SEPARATOR_WEIGHTS: Record<string, number> = { ' ': 6, ':': 3, '.': 3 };
const SUPPORTED_CHARACTER = /^[\p{Script=Latin}\x20-\x7e]?$/u;
const ASCII_PUNCTUATION: Record<string, string> = {
  '。': '.',
  '·': '.',
  '、': ',',
  '‘': "'",
  '’': "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '″': '"',
  '—': '-',
  '–': '-',
  '−': '-',
};

/** The dictionary is mostly Chinese: keeps the Latin classes and merges full-width forms into them. */
export function createAlphabet(dictionary: readonly string[]): Alphabet {
  const symbols = ['', ...dictionary, ' '];
  const classesByCharacter = new Map<string, number[]>();
  symbols.forEach((symbol, classIndex) => {
    const character = ASCII_PUNCTUATION[symbol] ?? symbol.normalize('NFKC');
    if (!SUPPORTED_CHARACTER.test(character)) return;
    classesByCharacter.set(character, [...(classesByCharacter.get(character) ?? []), classIndex]);
  });
  return { classCount: symbols.length, classesByCharacter };
}

function findBestCharacter(probabilities: Float32Array, offset: number, { classesByCharacter }: Alphabet) {
  let best = { character: '', probability: 0 };
  function scoreCharacter(character: string, weight: number) {
    let probability = 0;
    for (const index of classesByCharacter.get(character) ?? [])
      probability += weight * (probabilities[offset + index] ?? 0);
    if (probability > best.probability) best = { character, probability };
  }
  for (const character of classesByCharacter.keys()) scoreCharacter(character, 1);
  if (best.character === '') {
    for (const [separator, weight] of Object.entries(SEPARATOR_WEIGHTS)) scoreCharacter(separator, weight);
  }
  return best;
}

/** Greedy CTC decoding of one crop's `[time step, class]` probabilities. */
export function decodeText(probabilities: Float32Array, alphabet: Alphabet): Recognition {
  const runs: { character: string; probability: number }[] = [];
  for (let offset = 0; offset < probabilities.length; offset += alphabet.classCount) {
    const best = findBestCharacter(probabilities, offset, alphabet);
    const lastRun = runs.at(-1);
    if (lastRun?.character === best.character) lastRun.probability = Math.max(lastRun.probability, best.probability);
    else runs.push(best);
  }
  const text = runs.map((run) => run.character).join('');
  const scoredPattern = /\d/.test(text) ? /\d/ : /\p{L}/u;
  const scores = runs.filter((run) => scoredPattern.test(run.character)).map((run) => run.probability);
  return { text: text.replace(/ +/g, ' ').trim(), confidence: scores.length > 0 ? Math.min(...scores) : 0 };
}
