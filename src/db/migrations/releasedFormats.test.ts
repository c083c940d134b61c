import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { parseExportFile } from '@crossweight/core/export/parseExportFile';
import { createTestDeviceDatabase, openSqliteConnection } from '../../../test/support/deviceDatabase';
import { type Database, openDatabase } from '../database';
import { importRecords } from '../export/importRecords';
import { listRecords } from '../records';
import { loadSessionTimeline } from '../sessions/sessionTimeline';

// The fixtures hold one notebook as released versions stored it. Never regenerate them; add new ones.
function readFixture(name: string) {
  return readFileSync(`test/fixtures/releasedFormats/${name}`);
}

async function expectWholeNotebook(database: Database) {
  const [weekend] = await listRecords(database, 'weekend');
  expect(await loadSessionTimeline(database, weekend.id)).toMatchObject({
    vehicle: { name: 'Maxim 21' },
    weekend: { track: 'Knoxville', startDate: '2026-05-01' },
    entries: [
      {
        changes: [
          { fieldKey: 'cold_pressure_lr', from: 41.368543759008, to: 38 },
          { fieldKey: 'cold_pressure_rr', from: 65.5, to: 58.6 },
        ],
        adjustmentNotes: [{ note: 'Track went slick' }],
        feedback: { entry: ['loose'], entryRating: 2 },
        bestLapMs: 15_421,
      },
    ],
  });
  expect(await listRecords(database, 'part')).toMatchObject([{ name: 'RR torsion bar', lifeLaps: 600 }]);
  expect(await listRecords(database, 'scheduleEvent')).toMatchObject([
    { title: 'Season opener', weekendId: weekend.id },
  ]);
}

test('a device database of version 2 opens whole', async () => {
  const connection = openSqliteConnection();
  await connection.execAsync(readFixture('device-2.sql').toString());
  await expectWholeNotebook(await openDatabase(connection, { generateId: randomUUID, getCurrentTime: Date.now }));
});

test('an export file of version 1 imports whole', async () => {
  const database = await createTestDeviceDatabase();
  await database.runTransaction((transaction) =>
    importRecords(transaction, parseExportFile(readFixture('export-1.json'))),
  );
  await expectWholeNotebook(database);
});
