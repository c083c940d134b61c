import type { Cell } from '@crossweight/core/timing/grid';
import { createTimeCell } from './cells';
import { crossCheckColumns } from './crossChecks';
import { repairLapNumbers } from './lapNumbers';
import { repairHeading, repairSpelling } from './spelling';
import { applyTimeFormat, inferTimeFormat } from './timeFormat';

const FORMAT = inferTimeFormat(['1:15.576', '1:16.020', '59.870'])!;

/** A trailing question mark stands for a doubt. */
function parseCells(row: string): Cell[] {
  return row
    .split('|')
    .map((text) => (text.endsWith('?') ? { text: text.slice(0, -1), doubt: 'low_confidence' } : { text }));
}

describe('applyTimeFormat', () => {
  test.each([
    ['1: 15.576', '1:15.576', 'conforming'],
    ['1.15:576', '1:15.576', 'conforming'],
    ['Lap 3: 58,421 (P2)', 'Lap 3: 58.421 (P2)', 'conforming'],
    ['115.576', '1:15.576', 'repaired'],
    ['1:15576', '1:15.576', 'repaired'],
    ['59870', '59.870', 'repaired'],
    ['l:15.5O6', '1:15.506', 'repaired'],
    ['1:15.57', '1:15.57', 'irregular'],
    ['1:5.576', '1:5.576', 'irregular'],
    ['20', '20', 'irregular'],
  ])('turns %s into %s (%s)', (text, expectedText, status) => {
    expect(applyTimeFormat(text, FORMAT)).toEqual({ text: expectedText, status });
  });

  test('restores a decimal point that every row lacks', () => {
    expect(applyTimeFormat('0:3943', inferTimeFormat(['0:3943', '0:3100'])!)).toEqual({
      text: '0:39.43',
      status: 'repaired',
    });
  });

  test('keeps three-digit seconds in a column without minutes', () => {
    expect(applyTimeFormat('115.576', inferTimeFormat(['114.200', '116.020'])!).text).toBe('115.576');
  });
});

describe('createTimeCell', () => {
  test('takes the majority of conflicting readings and doubts it', () => {
    const readings = ['1:15.579', '1:15.577', '1:15.577'].map((text) => ({ text, confidence: 0.97 }));
    expect(createTimeCell(readings, FORMAT)).toEqual({ text: '1:15.577', doubt: 'low_confidence' });
  });

  test('does not doubt a repair that another reading confirms', () => {
    const readings = ['115.577', '1:15.577'].map((text) => ({ text, confidence: 0.97 }));
    expect(createTimeCell(readings, FORMAT)).toEqual({ text: '1:15.577' });
  });

  test('doubts a confident reading that lacks a digit', () => {
    expect(createTimeCell([{ text: '1:15.57', confidence: 1 }], FORMAT).doubt).toBe('low_confidence');
  });
});

describe('crossCheckColumns', () => {
  function listTimeDoubts(rows: string[]) {
    return crossCheckColumns(rows.map(parseCells)).map(([time]) => time!.doubt);
  }

  test.each([
    ['elapsed', ['41.21|41.21', '41.13|1:22.34', '41.37|2:03.71', '41.55|2:45.26', '47.02|3:26.28']],
    ['gap', ['41.21|+0.21', '41.13|+0.13', '41.37|+0.37', '41.55|+0.55', '47.02|+0.02']],
    [
      'sector',
      ['41.21|20.11|21.10', '41.13|20.01|21.12', '41.37|20.30|21.07', '41.55|20.25|21.30', '47.02|20.00|21.02'],
    ],
  ])('doubts only the time that the %s column contradicts', (_name, rows) => {
    expect(listTimeDoubts(rows)).toEqual([undefined, undefined, undefined, undefined, 'inconsistent']);
  });

  test('clears the doubt of a time that the gap column confirms', () => {
    expect(listTimeDoubts(['41.21?|+0.21', '41.13|+0.13', '41.37|+0.37'])[0]).toBeUndefined();
  });

  test('keeps a doubt beside an unrelated column', () => {
    expect(listTimeDoubts(['41.21?|88.10', '41.13|87.25', '41.37|89.90'])[0]).toBe('low_confidence');
  });
});

describe('repairLapNumbers', () => {
  test.each([
    ['restores a missing and a misread number', '6|7||3|10|11', '6|7|8|9|10|11'],
    ['restores lap 1 at the end of a descending list', '4|3|2|i?', '4|3|2|1'],
    ['restores a misread label', 'Lap 1|Cap2?|Lap 3|Lap 4', 'Lap 1|Lap 2|Lap 3|Lap 4'],
    ['does not number summary rows', '1|2|3||Best', '1|2|3||Best'],
    ['does not renumber laps after a skipped row', '1|2|3|4|6|7', '1|2|3|4|6|7'],
    ['does not overwrite a clear number before a caption row', '1|Flag|2|Flag|3|4|5|6', '1|Flag|2|Flag|3|4|5|6'],
    ['does not change car numbers', '42|7|25|78', '42|7|25|78'],
  ])('%s', (_name, column, expected) => {
    expect(repairLapNumbers(parseCells(column))).toEqual(parseCells(expected));
  });
});

test.each([
  ['llsaVexley', 'Ilsa Vexley'],
  ['0rla MacLeod', 'Orla MacLeod'],
])('repairSpelling turns %s into %s', (text, expected) => {
  expect(repairSpelling(text)).toBe(expected);
});

test.each([
  ['Tlme', 'Time'],
  ['Ann Lee', 'Ann Lee'],
])('repairHeading turns %s into %s', (text, expected) => {
  expect(repairHeading(text)).toBe(expected);
});
