import type { Grid } from '@crossweight/core/timing/grid';

export interface ScanResult {
  /** One row per line of text; empty for an image without text. */
  grid: Grid;
  /** So many times are doubtful or unreadable that the photo should be retaken. */
  isPoorQuality: boolean;
}

export interface Scanner {
  /** Rejects with a `ScanError`. */
  scanImage(image: Uint8Array): Promise<ScanResult>;
  close(): Promise<void>;
}

/** `busy`, `timeout` and `unavailable` are retryable; the others are properties of the image. */
export type ScanErrorCode = 'corruptImage' | 'unsupportedImage' | 'tooManyPixels' | 'busy' | 'timeout' | 'unavailable';

export class ScanError extends Error {
  override readonly name = 'ScanError';

  constructor(
    readonly code: ScanErrorCode,
    message: string = `Scan failed with code ${code}`,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
