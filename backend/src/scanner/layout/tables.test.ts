import { buildTables } from './tables';
import type { Word } from './words';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 12;
const LINE_PITCH = 20;

/** Lays out monospace text; two spaces separate words. */
function createWords(lines: string[]): Word[] {
  return lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 1,
      left: index * CHARACTER_WIDTH,
      right: (index + text.length) * CHARACTER_WIDTH,
      top: lineIndex * LINE_PITCH,
      bottom: lineIndex * LINE_PITCH + TEXT_HEIGHT,
    })),
  );
}

function formatTables(words: Word[]): string[][] {
  return buildTables(words).map(({ leadingRows, bodyRows }) =>
    [...leadingRows, ...bodyRows].map((row) => row.map((word) => word?.text ?? '').join('|')),
  );
}

function arrangeText(text: string): string[][] {
  return formatTables(createWords(text.split('\n')));
}

test('keeps columns aligned across an empty cell', () => {
  const tables = arrangeText(`
    Lap   Ann      Bo
    1     41.200   42.300
    2              42.100
    3     41.050   42.000`);
  expect(tables).toEqual([['Lap|Ann|Bo', '1|41.200|42.300', '2||42.100', '3|41.050|42.000']]);
});

test('follows rows that drift by more than the text height', () => {
  const words = createWords(['41.10   41.20   41.30   41.40', '42.10   42.20   42.30   42.40']);
  const curled = words.map((word) => ({
    ...word,
    top: word.top + word.left / 15,
    bottom: word.bottom + word.left / 15,
  }));
  expect(formatTables(curled)).toEqual([['41.10|41.20|41.30|41.40', '42.10|42.20|42.30|42.40']]);
});

test('joins wrapped headings but not the title above them', () => {
  const [rows] = arrangeText(`
    Evening heat results
          Ann      Bo
    Lap   Lee      Ray
    1     41.200   42.300
    2     41.050   42.000`);
  expect(rows!.slice(0, 2)).toEqual(['Evening heat results', 'Lap|Ann Lee|Bo Ray']);
});

test('assigns a left-aligned heading to its right-aligned column', () => {
  const [rows] = arrangeText(`
    Lap      Time
         1          41.200
         2          41.050`);
  expect(rows).toEqual(['Lap|Time', '1|41.200', '2|41.050']);
});

test('gives stacked tables their own columns', () => {
  const tables = arrangeText(`
    Driver             Best
    Annabel Leeson     41.050

    Lap   Time     Gap
    1     41.200   +0.150
    2     41.050`);
  expect(tables).toEqual([
    ['Driver|Best', 'Annabel Leeson|41.050'],
    ['Lap|Time|Gap', '1|41.200|+0.150', '2|41.050|'],
  ]);
});

test('splits two times that were detected as one word', () => {
  const [rows] = arrangeText(`
    1   41.200    42.300
    2   41.050 1:02.000`);
  expect(rows![1]).toBe('2|41.050|1:02.000');
});

test('merges the lines of each card into one row', () => {
  const [rows] = arrangeText(`
    Lap 3      41.300
    Dry        +0.250

    Lap 2      41.050
    Dry        +0.000

    Lap 1      41.200
    Dry        +0.150`);
  expect(rows).toEqual(['Lap 3|41.300|Dry|+0.250', 'Lap 2|41.050|Dry|+0.000', 'Lap 1|41.200|Dry|+0.150']);
});

test('pairs each tile of a grid with its lap label', () => {
  const [rows] = arrangeText(`
    Lap 1     Lap 2
    41.300    41.050

    Lap 3     Lap 4
    41.200    41.400

    Lap 5
    41.100`);
  expect(rows).toEqual(['Lap 1|41.300|Lap 2|41.050', 'Lap 3|41.200|Lap 4|41.400', 'Lap 5|41.100||']);
});

test('finds cards from their times when the lap numbers were missed', () => {
  const [rows] = arrangeText(`
    41.300
    Dry

    41.050
    Dry

    41.200
    Wet`);
  expect(rows).toEqual(['41.300|Dry', '41.050|Dry', '41.200|Wet']);
});

test('does not make a row of sidebar text between two rows', () => {
  const [rows] = arrangeText(`
              1   41.200

              2   41.050
    Tracks
              3   41.300

              4   41.400`);
  expect(rows).toHaveLength(4);
});

test('splits lap numbers that run into their times', () => {
  expect(formatTables(createWords(['841.200', '9 41.050', '1041.300']))).toEqual([
    ['8|41.200', '9|41.050', '10|41.300'],
  ]);
});

test('does not take the minutes of elapsed times for lap numbers', () => {
  const elapsedTimes = ['1:01.200', '2:02.250', '3:03.550', '4:04.600'];
  expect(formatTables(createWords(elapsedTimes))).toEqual([elapsedTimes]);
});
