import { TimingError } from '@crossweight/core/timing/failures';
import { validateImage } from './image/decodeImage';
import type { Scanner, ScanResult } from './scanner';
import { startWorkerProcess, type WorkerOptions, type WorkerProcess } from './workerProcess';

export interface ProcessScannerOptions extends WorkerOptions {
  /** Counts the running scan too. */
  maxQueueLength?: number;
  /** Per scan, from the moment it leaves the queue. */
  timeoutMs?: number;
  idleTimeoutMs?: number;
}

/** Scans one image at a time in a child process that starts on demand and exits when idle. */
export function createProcessScanner(options: ProcessScannerOptions): Scanner {
  const { maxQueueLength = 8, timeoutMs = 30_000, idleTimeoutMs = 300_000 } = options;
  let worker: WorkerProcess | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();
  let queueLength = 0;
  let isClosed = false;

  function runScan(image: Uint8Array): Promise<ScanResult> {
    if (isClosed) throw new TimingError('scanner_busy', { cause: 'Scanner is closed' });
    if (!worker?.isRunning()) worker = startWorkerProcess(options);
    return worker.requestScan(image, timeoutMs);
  }

  function releaseQueueSlot() {
    queueLength -= 1;
    if (queueLength === 0 && !isClosed) idleTimer = setTimeout(() => void worker?.stop(), idleTimeoutMs);
  }

  async function scanImage(image: Uint8Array): Promise<ScanResult> {
    await validateImage(image);
    if (queueLength >= maxQueueLength) {
      throw new TimingError('scanner_busy', { cause: `Queue is at maxQueueLength=${maxQueueLength}` });
    }
    clearTimeout(idleTimer);
    queueLength += 1;
    const scan = queueTail.then(() => runScan(image)).finally(releaseQueueSlot);
    queueTail = Promise.allSettled([scan]);
    return scan;
  }

  async function close(): Promise<void> {
    isClosed = true;
    clearTimeout(idleTimer);
    await worker?.stop();
  }

  return { scanImage, close };
}
