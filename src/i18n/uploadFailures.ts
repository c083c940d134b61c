import type { UploadFailureCode } from '../db/timing/uploads';
import { i18n } from './i18n';

/** The cause and the remedy in one line. */
export function describeUploadFailure(code: Exclude<UploadFailureCode, 'no_laps'>): string {
  return `${i18n.t(`timing:failures.${code}.title`)}. ${i18n.t(`timing:failures.${code}.message`)}`;
}
