import { Router } from 'express';
import type { TimingUploadService } from '../services/timingUploads';

export function createTimingUploadRouter(_service: TimingUploadService): Router {
  return Router();
}
