import { fork } from 'node:child_process';
import { TimingError, type TimingFailureCode } from '@crossweight/core/timing/failures';
import type { ScanResult } from './scanner';

export type WorkerResponse = { result: ScanResult } | { errorCode: TimingFailureCode; cause: string };

export interface WorkerOptions {
  workerPath: string | URL;
  /** Node options of the child process. */
  execArgv?: string[];
}

export interface WorkerProcess {
  isRunning(): boolean;
  /** Handles one request at a time. A timeout kills the process, since inference cannot be interrupted. */
  requestScan(image: Uint8Array, timeoutMs: number): Promise<ScanResult>;
  stop(): Promise<void>;
}

export function startWorkerProcess({ workerPath, execArgv = [] }: WorkerOptions): WorkerProcess {
  const child = fork(workerPath, {
    execArgv,
    // The worker decodes untrusted files, so it inherits none of the server's secrets.
    env: { NODE_ENV: process.env.NODE_ENV, ORT_DISABLE_TELEMETRY: '1' },
    serialization: 'advanced',
  });
  let isRunning = true;
  let handleResponse: ((response: WorkerResponse) => void) | undefined;

  const exited = new Promise<void>((resolve) => {
    function handleExit(reason: string) {
      isRunning = false;
      handleResponse?.({ errorCode: 'scanner_busy', cause: `Scanner worker ${reason}` });
      resolve();
    }
    child.on('exit', (exitCode, signal) => handleExit(`exited with ${signal ?? `code ${exitCode}`}`));
    child.on('error', (error) => handleExit(`failed: ${error.message}`));
  });
  child.on('message', (response: WorkerResponse) => handleResponse?.(response));

  function stop(): Promise<void> {
    isRunning = false;
    child.kill('SIGKILL');
    return exited;
  }

  function requestScan(image: Uint8Array, timeoutMs: number): Promise<ScanResult> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new TimingError('scan_timeout', { cause: `Scan exceeded timeoutMs=${timeoutMs}` }));
        void stop();
      }, timeoutMs);
      handleResponse = (response) => {
        clearTimeout(timer);
        if ('result' in response) resolve(response.result);
        else reject(new TimingError(response.errorCode, { cause: response.cause }));
      };
      child.send(image);
    });
  }

  return { isRunning: () => isRunning, requestScan, stop };
}
