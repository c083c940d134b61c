const MIN_MATCH_SHARE = 0.6;
const MIN_MATCH_COUNT = 3;

/** Returns one number per row, counting up or down, that most rows with candidates agree with; or `null`. */
export function fitRowSequence(candidatesByRow: readonly (readonly number[])[]): number[] | null {
  let best = { numbers: [] as number[], matchCount: 0 };
  for (const step of [1, -1]) {
    const starts = new Set(
      candidatesByRow.flatMap((candidates, index) => candidates.map((value) => value - step * index)),
    );
    for (const start of starts) {
      const numbers = candidatesByRow.map((_, index) => start + step * index);
      const matchCount = numbers.filter((value, index) => candidatesByRow[index]?.includes(value)).length;
      if (matchCount > best.matchCount) best = { numbers, matchCount };
    }
  }
  const candidateRowCount = candidatesByRow.filter((candidates) => candidates.length > 0).length;
  return best.matchCount >= Math.max(MIN_MATCH_COUNT, candidateRowCount * MIN_MATCH_SHARE) ? best.numbers : null;
}
