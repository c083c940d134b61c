import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { generateFieldExport, generateLoggerExport } from '../../test/support/timingFiles';
import { lapSchema } from '../records/lapSet';
import { TimingError } from './failures';
import type { Cell } from './grid';
import { MAX_FILE_BYTES } from './limits';
import { timingReadingSchema } from './reading';
import { readRunsFromGrid } from './readRunsFromGrid';
import { readTimingFile } from './readTimingFile';
import { listSteps } from './sequences';

const SAMPLE_DIRECTORY = join(__dirname, '../../test/fixtures/timing/samples');

function readText(text: string) {
  return readTimingFile(Buffer.from(text));
}

async function readLaps(text: string) {
  return (await readText(text)).runs[0]!.laps;
}

async function readDoubts(...times: string[]) {
  return (await readLaps(times.join('\n'))).map((lap) => lap.doubt ?? null);
}

describe('doubts', () => {
  test('racing laps are not short when most laps ran under caution', async () => {
    expect(await readDoubts('14.1', '14.2', '30.5', '31.0', '29.8')).toEqual([null, null, null, null, null]);
  });

  test('one wild value is doubted and does not change the unit', async () => {
    expect(await readLaps('Lap,Time\n1,48.3\n2,46915\n3,46.7')).toEqual([
      { lapNumber: 1, timeMs: 48_300 },
      { lapNumber: 2, timeMs: 46_915_000, doubt: 'long_lap' },
      { lapNumber: 3, timeMs: 46_700 },
    ]);
  });

  test('minutes written as decimals are doubted', async () => {
    expect(await readDoubts('Time', '1.14', '1.11', '1.12')).toEqual(Array(3).fill('unsure_column'));
  });

  test('a repeated lap number keeps both times', async () => {
    expect(await readLaps('Lap,Time\n1,48.3\n2,46.9\n2,47.1\n3,46.7')).toEqual([
      { lapNumber: 1, timeMs: 48_300 },
      { lapNumber: 2, timeMs: 46_900 },
      { lapNumber: 3, timeMs: 47_100, doubt: 'lap_number' },
      { lapNumber: 4, timeMs: 46_700 },
    ]);
  });

  test.each(['', '3', 'B'])('the unread lap number %j follows from its neighbours', async (text) => {
    const laps = await readLaps(`Lap,Time\n6,48.3\n7,46.9\n${text},47.1\n9,46.7\n10,46.8`);

    expect(laps.map((lap) => lap.lapNumber)).toEqual([6, 7, 8, 9, 10]);
  });

  test('a time that cannot be read is reported, and a pit mark is not', async () => {
    const { runs } = await readText('Lap,Time\n1,48.3\n2,PIT\n3,1:75.2');

    expect(runs[0]!.unreadLaps).toEqual([{ lapNumber: 3, text: '1:75.2' }]);
  });

  test("a lap inherits its time cell's doubt", () => {
    const { runs } = readRunsFromGrid([
      [{ text: '1' }, { text: '48.320', doubt: 'repaired' }],
      [{ text: '2' }, { text: '46.915' }],
    ]);

    expect(runs[0]!.laps.map((lap) => lap.doubt)).toEqual(['repaired', undefined]);
  });
});

describe('scanned grids', () => {
  /** `|` separates cells, a leading `?` marks a doubted cell, and an empty line separates tables. */
  function readScan(...lines: string[]) {
    const parseCell = (text: string): Cell =>
      text.startsWith('?') ? { text: text.slice(1), doubt: 'low_confidence' } : { text };
    return readRunsFromGrid(lines.map((line) => (line ? line.split('|').map(parseCell) : []))).runs;
  }

  test.each(['LAPS|BEST|AVERAGE', 'LAP|BEST|LAST'])('the tiles %s around a list are not a run', (headings) => {
    const tiles = [headings, '3|30.427|31.916'];

    const runs = readScan(...tiles, '', '1|34.589|+4.162', '2|30.732|+0.305', '3|30.427|', '', ...tiles);

    expect(runs.map((run) => run.laps.map((lap) => lap.timeMs))).toEqual([[34_589, 30_732, 30_427]]);
  });

  test('an unreadable time keeps its number in a list without lap numbers', () => {
    const [run] = readScan('34.589', '?3O', '30.427');

    expect(run).toMatchObject({ laps: [{ lapNumber: 1 }, { lapNumber: 3 }], unreadLaps: [{ lapNumber: 2 }] });
  });

  test.each(['?Cap7', '?Laps'])('the doubted lap cell %s does not drop its row', (lapCell) => {
    const [run] = readScan('Lap 5|34.589', 'Lap 6|30.9', `${lapCell}|30.732`, 'Lap 8|30.427');

    expect(run!.laps.map((lap) => lap.lapNumber)).toEqual([5, 6, 7, 8]);
  });

  test('every lap is doubted when the direction of the list is unknown', () => {
    const [run] = readScan('LAP|TIME', '?l|34.589', '|30.732', '3|30.427');

    expect(run!.laps.map((lap) => Boolean(lap.doubt))).toEqual([true, true, true]);
  });

  test("a dash's last group is hundredths", () => {
    const [run] = readScan('LAP|TIME', '1|0:46:52', '2|0:44:94', '3|1:02:15');

    expect(run!.laps.map((lap) => lap.timeMs)).toEqual([46_520, 44_940, 62_150]);
  });
});

describe('ambiguous layouts', () => {
  test('unheaded time columns are offered as a choice', async () => {
    const { timeColumns } = await readText('1,61.2,48.320\n2,63.0,46.915\n3,63.3,46.702');

    expect(timeColumns.map((column) => column.runs[0]!.laps[0]!.timeMs)).toEqual([61_200, 48_320]);
  });

  test('a column that the elapsed time confirms needs no choice', async () => {
    const { runs, timeColumns } = await readText(
      '1,61.2,48.320,48.320\n2,63.0,1:35.235,46.915\n3,63.3,2:21.937,46.702',
    );

    expect([runs[0]!.laps[1]!.timeMs, timeColumns]).toEqual([46_915, []]);
  });

  test("a race result's total time is not a best lap", async () => {
    const { standings } = await readText('Pos,Name,Laps,Time\n1,Ana,10,2:21.500\n2,Bo,10,2:23.100');

    expect(standings[0]).toEqual({ label: 'Ana', position: 1, lapsRun: 10, bestLapMs: null });
  });
});

describe('logger exports', () => {
  function buildLog(...segments: [lapText: string, startSecond: number, endSecond: number][]) {
    const rows = segments.flatMap(([lapText, start, end]) =>
      Array.from({ length: end - start }, (_, index) => `${start + index}.0,${lapText}`),
    );
    return ['Time,Lap', ...rows].join('\n');
  }

  test('stubs of neighbouring laps are not laps', async () => {
    expect(await readLaps(buildLog(['8', 0, 2], ['9', 2, 50], ['10', 50, 52]))).toEqual([
      { lapNumber: 9, timeMs: 48_000 },
    ]);
  });

  test('a numbered in lap is not a lap', async () => {
    expect(await readLaps(buildLog(['0', 0, 9], ['1', 9, 57], ['2', 57, 120]))).toEqual([
      { lapNumber: 1, timeMs: 48_000 },
    ]);
  });

  test('a lap that a pause cuts short is not a lap', async () => {
    const laps = await readLaps(
      buildLog(['', 0, 9], ['1', 9, 57], ['2', 57, 80], ['', 0, 5], ['3', 5, 52], ['', 52, 60]),
    );

    expect(laps.map((lap) => lap.timeMs)).toEqual([48_000, 47_000]);
  });

  test('a running lap timer gives the time between samples', async () => {
    const laps = await readLaps(
      'LAPINDEX,TIME,TIME_LAP\n7,16:57:00.00,0.25\n7,16:57:47.00,47.25\n7,16:57:48.00,48.25\n8,16:57:49.00,0.93\n8,16:57:50.00,1.93',
    );

    expect(laps[0]).toEqual({ lapNumber: 7, timeMs: 48_320 });
  });

  test.each(['', '"'])('an export of many chunks is read exactly, with quote %j', async (quote) => {
    const { text, lapsMs } = generateLoggerExport(2_000_000, quote);

    expect((await readLaps(text)).map((lap) => lap.timeMs)).toEqual(lapsMs);
  });

  test('parsing yields to the event loop between chunks', async () => {
    let currentTime = 0;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 100));
    const events: string[] = [];
    setTimeout(() => events.push('timer'), 0);

    await readText(generateLoggerExport(200_000).text).finally(() => clock.mockRestore());

    expect(events).toEqual(['timer']);
  });
});

describe('limits', () => {
  test('a whole field is read', async () => {
    const { runs } = await readText(generateFieldExport(20, 100));

    expect(runs.map((run) => run.laps.length)).toEqual(Array(20).fill(100));
  });

  test.each([
    ['file_too_large', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    ['too_many_rows', () => Buffer.from(`Lap,Time\n${'1,48.3\n'.repeat(120_000)}`)],
    ['too_many_rows', () => Buffer.from('48.320\n'.repeat(5_001))],
    ['binary_file', () => Buffer.from('x'.repeat(200_000))],
  ])('refuses with %s', async (code, createBytes) => {
    await expect(readTimingFile(createBytes())).rejects.toMatchObject({ code });
  });
});

describe('any input gives valid laps or a refusal', () => {
  async function assertValidOutcome(content: string | Uint8Array) {
    const outcome = await readTimingFile(Buffer.from(content)).catch((error: unknown) => error);
    if (outcome instanceof TimingError) return;
    if (outcome instanceof Error) throw outcome;
    for (const { laps } of timingReadingSchema.parse(outcome).runs) {
      expect(laps.every((lap) => lapSchema.safeParse({ ...lap, source: 'csv' }).success)).toBe(true);
      expect(listSteps(laps.map((lap) => lap.lapNumber)).every((step) => step > 0)).toBe(true);
    }
  }

  const samples = readdirSync(SAMPLE_DIRECTORY).map((name) => readFileSync(join(SAMPLE_DIRECTORY, name), 'utf8'));
  const token = fc.constantFrom(
    ...[
      '',
      '0',
      '1',
      '2',
      '3',
      '99999',
      '1e-9',
      '9'.repeat(400),
      '48.320',
      '46,915',
      '1:08.052',
      '23:59:59.999',
      '2/17.64',
    ],
    ...[
      'Lap',
      'Laps',
      'Time',
      'Lap Time',
      'Pos',
      'Name',
      'Best',
      '#',
      'Ana',
      'Beacon Markers',
      '___1___',
      '"',
      '\n',
      '\t',
      ';',
    ],
  );
  const table = fc
    .tuple(fc.array(fc.array(token, { maxLength: 6 }), { maxLength: 12 }), fc.constantFrom(',', '\t', ' ', '   '))
    .map(([rows, delimiter]) => rows.map((row) => row.join(delimiter)).join('\n'));
  const damagedSample = fc
    .tuple(fc.constantFrom(...samples), fc.array(fc.tuple(fc.nat(600), fc.nat(20), token), { maxLength: 5 }))
    .map(([sample, edits]) =>
      edits.reduce(
        (text, [index, length, inserted]) => text.slice(0, index) + inserted + text.slice(index + length),
        sample,
      ),
    );

  test.each<[string, fc.Arbitrary<string | Uint8Array>]>([
    ['random bytes', fc.uint8Array({ maxLength: 300, size: 'max' })],
    ['random tables', table],
    ['damaged samples', damagedSample],
  ])('%s', async (_name, arbitrary) => {
    await fc.assert(fc.asyncProperty(arbitrary, assertValidOutcome), { seed: 5, numRuns: 1_500 });
  });
});
