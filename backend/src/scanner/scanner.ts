import type { Grid } from '@crossweight/core/timing/grid';

export interface ScanResult {
  /** One row per line of text; empty for an image without text. */
  grid: Grid;
  /** So many times are doubtful or unreadable that the photo should be retaken. */
  isPoorQuality: boolean;
}

export interface Scanner {
  /** Rejects with a `TimingError`: `corrupt_image`, `image_too_large`, `scanner_busy` or `scan_timeout`. */
  scanImage(image: Uint8Array): Promise<ScanResult>;
  close(): Promise<void>;
}
