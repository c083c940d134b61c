function listTokens(label: string): string[] {
  return label.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

/**
 * Returns the index of the only label whose first number is `carNumber`, or -1.
 * Numbers compare as text, because 7, 07 and 7x are different cars.
 */
export function findCompetitorIndex(labels: readonly string[], carNumber: string | null): number {
  const [expected] = listTokens(carNumber ?? '');
  const carNumbers = labels.map((label) => listTokens(label).find((token) => token === expected || /\d/.test(token)));
  const index = expected === undefined ? -1 : carNumbers.indexOf(expected);
  return index === carNumbers.lastIndexOf(expected) ? index : -1;
}
