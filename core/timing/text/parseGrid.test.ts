import { MAX_CELL_LENGTH, MAX_PREAMBLE_CELL_LENGTH, MAX_PREAMBLE_ROWS } from '../limits';
import { parseGrid } from './parseGrid';

test('overlong cells are cut, less so in the preamble', async () => {
  const longLine = `9,${'1'.repeat(20_000)}`;
  const grid = await parseGrid(
    ['lap,time', longLine, ...Array(MAX_PREAMBLE_ROWS).fill('1,48.320'), longLine].join('\n'),
  );
  expect([grid[1][1].text.length, grid.at(-1)[1].text.length]).toEqual([MAX_PREAMBLE_CELL_LENGTH, MAX_CELL_LENGTH]);
});
