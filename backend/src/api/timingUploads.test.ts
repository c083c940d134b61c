import { randomUUID } from 'node:crypto';
import { TimingError } from '@crossweight/core/timing/failures';
import { MAX_FILE_BYTES } from '@crossweight/core/timing/limits';
import supertest from 'supertest';
import type { SampleRecords } from '../../../test/support/sampleRecords';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { buildDelete, buildSave, pushChanges, pushSampleRecords } from '../../../test/support/syncApi';
import { generateLoggerExport } from '../../../test/support/timingFiles';
import { registerTestUser, type TestUser } from '../../../test/support/users';
import { ACCOUNT_QUOTA_BYTES } from '../services/timingFiles';

const CSV = 'Lap,Time\n1,9.310\n2,38.402\n3,37.955\n';
const scanImage = jest.fn();

let server: TestServer;
let owner: TestUser;
let records: SampleRecords;

beforeAll(async () => {
  server = await startTestServer({ scanner: { scanImage, close: async () => {} } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  scanImage.mockReset();
  owner = await registerTestUser(server.url);
  records = await pushSampleRecords(owner);
});

function postUpload(content: string | Buffer, fields: Record<string, string> = {}, { api } = owner) {
  return api
    .post('/timing-uploads')
    .field({ id: records.timingUpload.id, sessionId: records.session.id, kind: 'csv', ...fields })
    .attach('file', Buffer.from(content), 'laps.csv');
}

function downloadFile({ api } = owner) {
  return api.get(`/timing-uploads/${records.timingUpload.id}/file`);
}

async function measureChunks() {
  const { rows } = await server.pool.query(
    'SELECT count(*) AS "chunkCount", sum(length(gzip_data)) AS "byteCount" FROM timing_file_chunks WHERE user_id = $1',
    [owner.user.id],
  );
  return rows[0];
}

describe('reading', () => {
  test('returns the runs, with the reason for each doubt', async () => {
    const { body } = await postUpload(CSV).expect(200);

    expect(body).toMatchObject({ id: records.timingUpload.id, status: 'review' });
    expect(body.runs[0].laps).toEqual([
      { lapNumber: 1, timeMs: 9310, doubt: expect.stringContaining('part lap') },
      { lapNumber: 2, timeMs: 38402 },
      { lapNumber: 3, timeMs: 37955 },
    ]);
  });

  test.each(['', 'Item,Price\nBurger,8.50\n'])('a file without laps has status failed: %j', async (content) => {
    const { body } = await postUpload(content).expect(200);

    expect(body).toMatchObject({ status: 'failed', error: 'No lap times found; enter them manually', runs: [] });
  });

  test('a results board has no runs, and its rows are in the reading', async () => {
    const { body } = await postUpload('Pos,No.,Name,Laps,Best Lap\n1,27,Ana Diaz,12,14.050\n').expect(200);

    expect(body.runs).toEqual([]);
    expect(body.reading.standings).toEqual([{ label: '27 Ana Diaz', position: 1, lapsRun: 12, bestLapMs: 14050 }]);
  });

  test('a retried photo is not scanned again', async () => {
    scanImage.mockResolvedValue({ grid: [[{ text: '1' }, { text: '14.620' }]], isPoorQuality: true });
    const first = await postUpload('image', { kind: 'photo' }).expect(200);

    await postUpload('image', { kind: 'photo' }).expect(200, first.body);

    expect(scanImage).toHaveBeenCalledTimes(1);
  });
});

describe('refusals', () => {
  test.each([
    ['pdf', '%PDF-1.7', 415],
    ['spreadsheet', 'PK\x03\x04', 415],
    ['binary_file', 'XRK\0\0\0', 415],
    ['decimal_comma', 'Lap,Time\n1,48,320\n2,46,915\n', 422],
  ])('%s is refused and not stored', async (code, content, status) => {
    const { body } = await postUpload(content).expect(status);

    expect(body.error.code).toBe(code);
    await downloadFile().expect(404);
  });

  test.each([
    ['corrupt_image', 415],
    ['image_too_large', 413],
    ['scanner_busy', 503],
  ] as const)('the scanner failure %s gives status %d', async (code, status) => {
    scanImage.mockRejectedValue(new TimingError(code));

    const { body } = await postUpload('image', { kind: 'photo' }).expect(status);

    expect(body.error.code).toBe(code);
  });

  test('a file over the size limit is refused', async () => {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(MAX_FILE_BYTES + 1024 ** 2)]));

    const response = await fetch(`${server.url}/timing-uploads`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${owner.token}` },
      body: form,
    });

    expect([response.status, (await response.json()).error.code]).toEqual([413, 'file_too_large']);
  });

  test('a file over the quota is refused', async () => {
    await postUpload(CSV).expect(200);
    await server.pool.query('UPDATE timing_files SET stored_bytes = $2 WHERE user_id = $1', [
      owner.user.id,
      ACCOUNT_QUOTA_BYTES - 10,
    ]);

    const { body } = await postUpload(CSV, { id: randomUUID() }).expect(413);

    expect(body.error.code).toBe('quota_exceeded');
  });

  test.each([{ id: '1' }, { sessionId: '' }, { kind: 'video' }])('the invalid field %j gives 400', async (fields) => {
    await postUpload(CSV, fields).expect(400);
  });

  test('a truncated multipart body gives 400', async () => {
    await owner.api.post('/timing-uploads').type('multipart/form-data; boundary=b').send('--b\r\nContent-').expect(400);
  });

  test("another user's session gives 404", async () => {
    await postUpload(CSV, {}, await registerTestUser(server.url)).expect(404);
  });
});

describe('storage', () => {
  const loggerExport = generateLoggerExport(2_500_000).text;

  test('a large file is stored in compressed chunks', async () => {
    await postUpload(loggerExport).expect(200);

    const { chunkCount, byteCount } = await measureChunks();
    expect(chunkCount).toBe(3);
    expect(byteCount).toBeLessThan(loggerExport.length / 2);
  });

  test('the owner downloads the bytes that were uploaded', async () => {
    await postUpload(loggerExport).expect(200);

    await downloadFile()
      .expect('Content-Disposition', /^attachment/)
      .expect(200, loggerExport);
  });

  test('nobody else can download the file', async () => {
    await postUpload(CSV).expect(200);

    await downloadFile(await registerTestUser(server.url)).expect(404);
    await supertest(server.url).get(`/timing-uploads/${records.timingUpload.id}/file`).expect(401);
  });

  test('concurrent retries store one copy', async () => {
    await Promise.all([1, 2, 3].map(() => postUpload(CSV).expect(200)));

    expect(await measureChunks()).toMatchObject({ chunkCount: 1 });
  });

  test('the file survives an edit of its record', async () => {
    await postUpload(CSV).expect(200);

    await pushChanges(owner, 'phone', [buildSave(records.timingUpload, Date.now(), { status: 'saved' })]);

    await downloadFile().expect(200, CSV);
  });

  test.each(['timingUpload', 'session', 'vehicle'] as const)('deleting the %s deletes the file', async (type) => {
    await postUpload(CSV).expect(200);

    await pushChanges(owner, 'phone', [buildDelete(records[type], Date.now())]);

    expect(await measureChunks()).toMatchObject({ chunkCount: 0 });
  });

  test('deleting the account deletes the file', async () => {
    await postUpload(CSV).expect(200);

    await owner.api.delete('/account').expect(204);

    expect(await measureChunks()).toMatchObject({ chunkCount: 0 });
  });
});
