import type { Database } from '../database';

/** Keeps an upload's file on the device until the server has it and the racer has reviewed it. */
export interface UploadFileStore {
  saveFile(fileKey: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to `null` if the file is not on this device. */
  getFileUri(fileKey: string): Promise<string | null>;
  listFileKeys(): Promise<string[]>;
  deleteFile(fileKey: string): Promise<void>;
}

const NEEDED_JOBS = `
  FROM upload_jobs AS job CROSS JOIN timing_uploads AS upload ON upload.id = job.id
  WHERE job.is_pending OR job.failure_code IS NOT NULL OR upload.status <> 'saved'`;

/** Deletes the jobs and files of uploads that are finished or deleted. */
export async function pruneUploadFiles(database: Database, fileStore: UploadFileStore): Promise<void> {
  // Listed first: a file is written inside the transaction that adds its job, so the query below sees that job.
  const fileKeys = await fileStore.listFileKeys();
  if (fileKeys.length === 0) return;
  const neededRows = await database.queryRows<{ fileKey: string }>(`SELECT upload.file_key AS fileKey ${NEEDED_JOBS}`);
  const unneededKeys = fileKeys.filter((fileKey) => !neededRows.some((row) => row.fileKey === fileKey));
  if (unneededKeys.length === 0) return;

  await database.runTransaction((transaction) =>
    transaction.execute('upload_jobs', `DELETE FROM upload_jobs WHERE id NOT IN (SELECT job.id ${NEEDED_JOBS})`),
  );
  await Promise.all(unneededKeys.map((fileKey) => fileStore.deleteFile(fileKey)));
}
