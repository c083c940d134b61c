import type { z } from 'zod';
import { i18n } from './i18n';

/** A zod error map, so that forms reuse the record schemas' rules and still show plain messages. */
export function describeValidationIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string'
        ? i18n.t('validation.required')
        : i18n.t('validation.tooSmall', { minimum: issue.minimum });
    case 'too_big':
      return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
        maximum: issue.maximum,
      });
    case 'invalid_type':
      if (issue.expected === 'int') return i18n.t('validation.wholeNumber');
      return i18n.t(issue.expected === 'number' ? 'validation.number' : 'validation.required');
    case 'invalid_format':
      if (issue.format === 'date') return i18n.t('validation.date');
      return i18n.t(issue.input?.trim() ? 'validation.invalid' : 'validation.required');
    default:
      return i18n.t('validation.invalid');
  }
}
