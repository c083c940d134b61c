import { z } from 'zod';

export const timingFailureCodeSchema = z.enum([
  'file_too_large',
  'too_many_rows',
  'decimal_comma',
  'spreadsheet',
  'pdf',
  'binary_file',
  'corrupt_image',
  'image_too_large',
  'quota_exceeded',
  'scanner_busy',
  'scan_timeout',
]);
export type TimingFailureCode = z.infer<typeof timingFailureCodeSchema>;

/** A refusal of a timing file or photo. The app and the server each map `code` to a message. */
export class TimingError extends Error {
  readonly code: TimingFailureCode;

  constructor(code: TimingFailureCode, options?: ErrorOptions) {
    super(`Timing input refused with code ${code}`, options);
    this.name = 'TimingError';
    this.code = code;
  }
}

/** Stored as an upload's `error`, and returned by the API. */
export const NO_LAPS_MESSAGE = 'No lap times found; enter them manually';
