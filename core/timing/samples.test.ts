import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readTimingFile } from './readTimingFile';

interface ExpectedReading {
  runs: { label: string; lapsMs: number[] }[];
  doubtfulLaps?: number[];
}

const SAMPLE_DIRECTORY = join(__dirname, '../../test/fixtures/timing/samples');
const SAMPLES = Object.entries<ExpectedReading>(
  JSON.parse(readFileSync(join(SAMPLE_DIRECTORY, 'expected.json'), 'utf8')),
);

function replaceDelimiter(text: string, delimiter: string): string {
  if (/[;\t]/.test(text)) return text;
  return text.replace(/(^|,)"[^"\n]*"|,/gm, (match) => match.replace(/^,/, delimiter));
}

const RESAVED_FORMS: Record<string, (text: string) => string | Buffer> = {
  'with semicolons': (text) => replaceDelimiter(text, ';'),
  'with tabs': (text) => replaceDelimiter(text, '\t'),
  'with decimal commas': (text) => replaceDelimiter(text, ';').replace(/(\d)\.(\d)/g, '$1,$2'),
  'with CR line endings': (text) => text.replace(/\r?\n/g, '\r'),
  'with blank rows': (text) => text.replaceAll('\n', '\n\n'),
  'with title rows': (text) => `Club championship, round 3\nPrinted 14/06/2026 18:58\n\n${text}`,
  'in upper case': (text) => text.toUpperCase(),
  'in lower case': (text) => text.toLowerCase(),
  'as UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'as Windows-1252': (text) => Buffer.from(`Circuit de Sélestat\n${text}`, 'latin1'),
};

describe.each(SAMPLES)('%s', (fileName, expected) => {
  const bytes = readFileSync(join(SAMPLE_DIRECTORY, fileName));
  const expectedTimes = expected.runs.map((run) => run.lapsMs);

  test('is read exactly', async () => {
    const { runs } = await readTimingFile(bytes);

    expect(runs.map((run) => ({ label: run.label, lapsMs: run.laps.map((lap) => lap.timeMs) }))).toEqual(
      expected.runs.map((run) => ({ label: expect.stringContaining(run.label), lapsMs: run.lapsMs })),
    );
  });

  test('has only the expected doubts', async () => {
    const { runs } = await readTimingFile(bytes);

    const doubtfulLaps = runs.flatMap((run) => run.laps.filter((lap) => lap.doubt));
    expect(doubtfulLaps.map((lap) => lap.lapNumber)).toEqual(expected.doubtfulLaps ?? []);
  });

  test.each(Object.entries(RESAVED_FORMS))('gives the same laps when saved %s', async (_form, resave) => {
    const { runs } = await readTimingFile(Buffer.from(resave(bytes.toString().replace('\ufeff', ''))));

    expect(runs.map((run) => run.laps.map((lap) => lap.timeMs))).toEqual(expectedTimes);
  });
});
