import { RESET_CODE_LENGTH } from '@crossweight/core/accounts/schemas';
import type { z } from 'zod';
import type { LocalNotebook } from '../db/account/localNotebook';
import { ApiError, NetworkError } from '../services/httpClient';
import accountResource from './en/account.json';
import { i18n } from './i18n';
import { describeValidationIssue } from './validationMessages';

const t = i18n.getFixedT(null, 'account');

function isDescribedCode(code: string): code is keyof typeof accountResource.errors.codes {
  return code in accountResource.errors.codes;
}

/** Returns `undefined` for a failure that has no more specific message than "try again". */
export function describeFailureCause(error: unknown): string | undefined {
  if (error instanceof NetworkError) return t('errors.offline');
  return error instanceof ApiError && isDescribedCode(error.code) ? t(`errors.codes.${error.code}`) : undefined;
}

export function describeAccountFailure(error: unknown): string {
  return describeFailureCause(error) ?? i18n.t('actionFailed');
}

export function describeAccountIssue(issue: z.core.$ZodRawIssue): string {
  const fieldName = issue.path?.[0];
  if (issue.input === '') return i18n.t('validation.required');
  if (fieldName === 'email') return t('errors.invalidEmail');
  if (fieldName === 'code') return t('errors.invalidCode', { length: RESET_CODE_LENGTH });
  if (issue.code === 'too_small') return t('errors.shortPassword', { minimum: issue.minimum });
  return describeValidationIssue(issue);
}

export function describeDeviceOnlyData({ unsentCount, draftCount }: LocalNotebook): string[] {
  return [
    ...(unsentCount > 0 ? [t('localNotebook.unsent', { count: unsentCount })] : []),
    ...(draftCount > 0 ? [t('localNotebook.drafts', { count: draftCount })] : []),
  ];
}

export function describeLocalNotebook(notebook: LocalNotebook, closingSentence: string): string {
  const { ownerEmail } = notebook;
  const owner = ownerEmail ? t('localNotebook.owner', { email: ownerEmail }) : t('localNotebook.unknownOwner');
  return [owner, ...describeDeviceOnlyData(notebook), closingSentence].join(' ');
}
