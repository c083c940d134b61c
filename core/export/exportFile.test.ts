import Papa from 'papaparse';
import { createSampleRecords } from '../../test/support/sampleRecords';
import { RECORD_TYPES } from '../records/recordTypes';
import { parseRecordData } from '../sync/recordValidation';
import { serializeLapsCsv, serializeSetupsCsv } from './csvFiles';
import { serializeExportFile } from './exportFile';
import type { Notebook } from './notebook';
import { parseExportFile } from './parseExportFile';

const METRIC = { units: 'metric', pressureUnit: null } as const;

function createNotebook(): Notebook {
  const records = Object.values(createSampleRecords());
  const entries = RECORD_TYPES.map((type) => [
    type,
    records.filter((record) => record.type === type).map(({ id, data }) => ({ id, ...parseRecordData(type, data) })),
  ]);
  return Object.fromEntries(entries);
}

function parseCsv(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

test('the export lists adjustments with and without a note', () => {
  const { adjustments } = JSON.parse(serializeExportFile(createNotebook(), [], new Date()));

  expect(adjustments).toMatchObject([
    { fieldKey: 'cold_pressure_lr', toValue: '38', note: '' },
    { fieldKey: 'cold_pressure_rr', fromValue: '65.5', toValue: '58.6', note: 'Track went slick' },
  ]);
});

test.each<[string, string, (json: string) => string]>([
  ['a truncated file', 'notJson', (json) => json.slice(0, -20)],
  ['other JSON', 'notExport', () => '[1, 2]'],
  ['a newer format version', 'newerVersion', (json) => json.replace('"version":1', '"version":2')],
  ['an invalid record', 'invalidRecord', (json) => json.replace('"2026-05-02"', '"May 2"')],
  ['an unknown record type', 'invalidRecord', (json) => json.replace('"vehicle":', '"vehicles":')],
])('%s is refused as %s', (_description, code, corrupt) => {
  const bytes = new TextEncoder().encode(corrupt(serializeExportFile(createNotebook(), [], new Date())));

  expect(() => parseExportFile(bytes)).toThrow(expect.objectContaining({ code }));
});

test("the setups CSV has a row per setup, in the racer's units", () => {
  expect(parseCsv(serializeSetupsCsv(createNotebook(), METRIC))).toMatchObject([
    { 'Setup name': 'Tacky', Track: '', 'RR cold pressure (bar)': '0.655' },
    { Session: 'Heat', Track: 'Knoxville', 'RR cold pressure (bar)': '0.586' },
  ]);
});

test('the laps CSV has a row per lap', () => {
  expect(parseCsv(serializeLapsCsv(createNotebook()))).toMatchObject([
    { Vehicle: 'Maxim 21', Date: '2026-05-01', Lap: '1', 'Time (s)': '15.576' },
    { Lap: '2', 'Time (s)': '15.421' },
  ]);
});

test.each(['=1+1', '+2 turns', '-1 psi,\n"then" more', '@home'])('the note %j is not a formula in the CSV', (note) => {
  const notebook = createNotebook();
  notebook.setup[0]!.note = note;

  expect(parseCsv(serializeSetupsCsv(notebook, METRIC))[0]).toMatchObject({ 'Setup note': `'${note}` });
});

test('a negative number stays a number in the CSV', () => {
  const notebook = createNotebook();
  notebook.setup[0]!.values = { old_camber: -2.5 };

  expect(parseCsv(serializeSetupsCsv(notebook, METRIC))[0]).toMatchObject({ 'Old camber': '-2.5' });
});
