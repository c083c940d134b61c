import { TimingError } from '@crossweight/core/timing/failures';
import { decodeImage } from './image/decodeImage';
import { readGrid } from './readGrid';
import { loadModels } from './recognition/models';
import type { WorkerResponse } from './workerProcess';

const models = loadModels();

/** Any error but a refusal crashes the process, and the parent starts a new one for the next scan. */
async function handleRequest(bytes: Uint8Array): Promise<WorkerResponse> {
  try {
    return { result: await readGrid(await decodeImage(bytes), await models) };
  } catch (error) {
    if (error instanceof TimingError) return { errorCode: error.code, cause: String(error.cause) };
    throw error;
  }
}

process.on('message', async (bytes: Uint8Array) => process.send?.(await handleRequest(bytes)));
process.on('disconnect', () => process.exit());
