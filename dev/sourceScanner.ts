import path from 'node:path';
import { createProcessScanner } from '../backend/src/scanner/processScanner';
import type { Scanner } from '../backend/src/scanner/scanner';

/** The real scanner with its worker run from TypeScript source. The working directory is the repository root. */
export function createSourceScanner(): Scanner {
  return createProcessScanner({
    workerPath: path.resolve('backend/src/scanner/worker.ts'),
    execArgv: ['--import', 'tsx'],
  });
}
