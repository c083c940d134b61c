import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { TimingError, type TimingFailureCode } from './failures';
import { MAX_FILE_BYTES } from './limits';
import type { TimingReading } from './reading';
import { readRunsFromGrid } from './readRunsFromGrid';
import { parseGrid, type ProgressListener } from './text/parseGrid';

const REFUSED_SIGNATURES: [string, TimingFailureCode][] = [
  ['%PDF', 'pdf'],
  // ZIP holds .xlsx, .ods and .numbers; the compound file format holds .xls.
  ['PK\x03\x04', 'spreadsheet'],
  ['\xd0\xcf\x11\xe0', 'spreadsheet'],
];
const BINARY_PROBE_LENGTH = 1024;
const MAX_STRAY_NUL_COUNT = 2;

/** Reads an exported or pasted timing file. Throws `TimingError` if it is too large or not text. */
export async function readTimingFile(bytes: Uint8Array, onProgress?: ProgressListener): Promise<TimingReading> {
  if (bytes.length > MAX_FILE_BYTES) throw new TimingError('file_too_large');
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  const refusal = REFUSED_SIGNATURES.find(([refused]) => refused === signature);
  if (refusal) throw new TimingError(refusal[1]);

  const text = legacyHookDecode(bytes);
  if (text.slice(0, BINARY_PROBE_LENGTH).split('\0').length - 1 > MAX_STRAY_NUL_COUNT)
    throw new TimingError('binary_file');
  return readRunsFromGrid(await parseGrid(text, onProgress));
}
