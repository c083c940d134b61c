import { NO_LAPS_MESSAGE, type TimingFailureCode } from '@crossweight/core/timing/failures';
import type { DoubtCode, TimingReading } from '@crossweight/core/timing/reading';
import { ApiError } from '../errors';

const FAILURES: Record<TimingFailureCode, [status: number, message: string]> = {
  file_too_large: [413, 'The file exceeds 50 MB; export a single session'],
  too_many_rows: [413, 'The file has too many rows; export a single session, with its lap numbers'],
  decimal_comma: [422, 'Commas are both the delimiter and the decimal mark; save the file with semicolons'],
  spreadsheet: [415, 'The file is a spreadsheet or ZIP archive; save or export it as CSV'],
  pdf: [415, 'The file is a PDF; upload its text as CSV, or a screenshot as a photo'],
  binary_file: [415, 'The file is not a text table; export it as CSV, or upload an image with kind "photo"'],
  corrupt_image: [415, 'The image cannot be decoded; retake it, or upload a JPEG, PNG or WebP file'],
  image_too_large: [413, 'The image exceeds 52 megapixels; crop or resize it'],
  quota_exceeded: [413, 'The storage quota of 1 GB is used up; delete old timing uploads'],
  scanner_busy: [503, 'The scanner is busy; retry shortly'],
  scan_timeout: [503, 'The scan timed out; crop the image to the lap times and retry'],
};

const DOUBT_MESSAGES: Record<DoubtCode, string> = {
  low_confidence: 'A character was recognized with low confidence',
  repaired: 'A character was repaired to match the format of its column',
  inconsistent: 'The time disagrees with other columns of its row',
  short_lap: 'Much shorter than the other laps; probably a part lap',
  long_lap: 'Much longer than the other laps',
  lap_number: 'The lap number was missing or repeated',
  partial_lap: 'The log starts or ends in this lap',
  unsure_column: 'The column or its unit may not be a lap time',
};

export function createTimingApiError(code: TimingFailureCode): ApiError {
  const [status, message] = FAILURES[code];
  return new ApiError(status, code, message);
}

/** `runs` explains doubts in English. `reading` carries their codes, and everything else that the app shows. */
export function buildUploadResponse(id: string, reading: TimingReading) {
  const columnDoubt = reading.timeColumns.length > 1 ? DOUBT_MESSAGES.unsure_column : undefined;
  const runs = reading.runs.map(({ label, laps }) => ({
    label,
    laps: laps.map((lap) => ({ ...lap, doubt: lap.doubt ? DOUBT_MESSAGES[lap.doubt] : columnDoubt })),
  }));
  if (runs.length > 0) return { id, status: 'review', runs, reading };
  return { id, status: 'failed', error: NO_LAPS_MESSAGE, runs, reading };
}
