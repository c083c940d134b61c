import type { TimingReading } from '@crossweight/core/timing/reading';
import { CANNED_LAPS, createMediaStandIn } from '../../dev/standIns/media';
import { createTestDeviceDatabase } from '../../test/support/deviceDatabase';
import { buildSession, buildVehicle, buildWeekend } from '../../test/support/recordBuilders';
import { finishReview, loadUploadReview } from '../db/timing/uploadReview';
import { createUpload, getUpload } from '../db/timing/uploads';
import { ApiError, NetworkError } from '../services/httpClient';
import { sendPendingUploads, type UploadQueueContext } from './uploadQueue';

const FILE_READING: TimingReading = {
  runs: [{ label: '', laps: [{ lapNumber: 1, timeMs: 48_320 }] }],
  standings: [],
  timeColumns: [],
};

async function queueUpload(kind: 'csv' | 'photo') {
  const database = await createTestDeviceDatabase();
  const fileKeys = new Set<string>();
  const uploadTimingFile = jest.fn(createMediaStandIn(() => false).uploadTimingFile);
  const pushRecords = jest.fn(async () => {});
  const context: UploadQueueContext = {
    database,
    pushRecords,
    media: { uploadTimingFile, downloadTimingFile: jest.fn() },
    onProgress: jest.fn(),
    fileStore: {
      saveFile: async (fileKey) => void fileKeys.add(fileKey),
      getFileUri: async (fileKey) => (fileKeys.has(fileKey) ? `file:///${fileKey}` : null),
      listFileKeys: async () => [...fileKeys],
      deleteFile: async (fileKey) => void fileKeys.delete(fileKey),
    },
  };
  const vehicle = buildVehicle();
  const weekend = buildWeekend(vehicle);
  const session = buildSession(weekend);
  const id = await database.runTransaction(async (transaction) => {
    await transaction.saveRecords([vehicle, weekend, session]);
    const reading = kind === 'csv' ? FILE_READING : null;
    return createUpload(transaction, context.fileStore, {
      sessionId: session.id,
      kind,
      fileName: null,
      bytes: new Uint8Array(1),
      reading,
    });
  });
  return {
    id,
    database,
    fileKeys,
    uploadTimingFile,
    pushRecords,
    runQueue: () => sendPendingUploads(context, kind),
    deleteSession: () => database.runTransaction((transaction) => transaction.deleteRecord('session', session.id)),
  };
}

test('a photo is parsing once its last byte is sent', async () => {
  const { id, database, uploadTimingFile, runQueue } = await queueUpload('photo');
  const statuses: string[] = [];
  uploadTimingFile.mockImplementation(async ({ onProgress }) => {
    for (const fraction of [0.5, 1]) {
      onProgress(fraction);
      statuses.push((await getUpload(database, id))!.status);
    }
    return FILE_READING;
  });

  await runQueue();

  expect(statuses).toEqual(['uploading', 'parsing']);
});

test("a photo's review shows what the server read", async () => {
  const { id, database, runQueue } = await queueUpload('photo');

  await runQueue();

  expect(await loadUploadReview(database, id)).toMatchObject({
    upload: { status: 'review' },
    reading: { runs: [{ laps: CANNED_LAPS }] },
  });
});

test('a network failure leaves a photo failed and pending', async () => {
  const { id, database, pushRecords, runQueue } = await queueUpload('photo');
  pushRecords.mockRejectedValue(new NetworkError());

  await expect(runQueue()).rejects.toThrow('remain pending');

  expect(await getUpload(database, id)).toMatchObject({ status: 'failed', failureCode: 'network', isPending: true });
});

test('a network failure leaves a file ready for review', async () => {
  const { id, database, pushRecords, runQueue } = await queueUpload('csv');
  pushRecords.mockRejectedValue(new NetworkError());

  await expect(runQueue()).rejects.toThrow('remain pending');

  expect(await loadUploadReview(database, id)).toMatchObject({ upload: { status: 'review' }, reading: FILE_READING });
});

test('an upload is repeated under the same id until it succeeds, and not after', async () => {
  const { id, uploadTimingFile, runQueue } = await queueUpload('photo');
  uploadTimingFile.mockRejectedValueOnce(new ApiError(503, 'scanner_busy', 'Busy'));

  await expect(runQueue()).rejects.toThrow('remain pending');
  await runQueue();
  await runQueue();

  expect(uploadTimingFile.mock.calls.map(([request]) => request.id)).toEqual([id, id]);
});

test('a refusal is not retried automatically', async () => {
  const { id, database, uploadTimingFile, runQueue } = await queueUpload('photo');
  uploadTimingFile.mockRejectedValue(new ApiError(413, 'quota_exceeded', 'Full'));

  await runQueue();

  expect(await getUpload(database, id)).toMatchObject({ failureCode: 'quota_exceeded', isPending: false });
});

test('a saved file stays on the device until the server has it', async () => {
  const { id, database, fileKeys, pushRecords, runQueue } = await queueUpload('csv');
  await database.runTransaction((transaction) => finishReview(transaction, id));
  pushRecords.mockRejectedValueOnce(new NetworkError());

  await expect(runQueue()).rejects.toThrow('remain pending');
  expect(fileKeys.size).toBe(1);
  await runQueue();
  expect(fileKeys.size).toBe(0);
});

test('deleting the session during a transfer removes the file and its job', async () => {
  const { database, fileKeys, uploadTimingFile, deleteSession, runQueue } = await queueUpload('photo');
  uploadTimingFile.mockImplementation(() => deleteSession().then(() => FILE_READING));

  await runQueue();

  expect([...fileKeys, ...(await database.queryRows('SELECT id FROM upload_jobs'))]).toEqual([]);
});
