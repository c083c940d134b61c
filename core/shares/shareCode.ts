/** No 0, O, 1, I or L, and one of each pair 2/Z, 5/S, 6/G, 8/B and U/V. */
export const SHARE_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
export const SHARE_CODE_LENGTH = 8;

const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;
const CODE_PATTERN = new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`);

/** `getRandomIndex(length)` must return a uniformly distributed integer in `[0, length)`. */
export function generateShareCode(getRandomIndex: (length: number) => number): string {
  const pickCharacter = () => SHARE_CODE_ALPHABET.charAt(getRandomIndex(SHARE_CODE_ALPHABET.length));
  return Array.from({ length: SHARE_CODE_LENGTH }, pickCharacter).join('');
}

/** Removes spaces and dashes and converts to upper case. It does not validate. */
export function normalizeShareCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}

export function isShareCode(code: string): boolean {
  return CODE_PATTERN.test(code);
}

/** Formats as `7KQ4-M9XD`. */
export function formatShareCode(code: string): string {
  const groupLength = SHARE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
