import { z } from 'zod';
import { adjustmentSchema } from '../records/adjustment';
import type { FollowUp, Suggestion } from '../records/assistRequest';
import { feedbackSchema } from '../records/feedback';
import { noteSchema, recordIdSchema, setupValuesSchema, shortTextSchema } from '../records/fields';
import { sessionSchema } from '../records/session';
import { userSchema } from '../records/user';
import { hasFeedbackContent } from '../weekends/feedback';

export const DAILY_REQUEST_LIMIT = 20;
export const RECENT_ADJUSTMENT_COUNT = 3;
export const MAX_QUESTION_LENGTH = 2_000;

export const assistContextSchema = z.object({
  templateId: shortTextSchema,
  values: setupValuesSchema,
  ...userSchema.pick({ units: true, pressureUnit: true }).shape,
  /** Oldest first. Only the last `RECENT_ADJUSTMENT_COUNT` are used. */
  adjustments: z
    .array(adjustmentSchema.pick({ fieldKey: true, fromValue: true, toValue: true }))
    .max(100)
    .default([]),
  feedback: feedbackSchema.omit({ sessionId: true }).prefault({}),
  conditions: noteSchema,
  ...sessionSchema.pick({ trackState: true, airTempC: true, trackTempC: true, readings: true }).shape,
  question: z.string().max(MAX_QUESTION_LENGTH).default(''),
  vehicleId: recordIdSchema.optional(),
});
export type AssistContext = z.output<typeof assistContextSchema>;
export type AssistContextInput = z.input<typeof assistContextSchema>;

export interface Advice {
  suggestions: Suggestion[];
  followUp?: FollowUp;
}

export interface AssistQuota {
  requestsLeft: number;
  /** An ISO 8601 instant. */
  resetsAt: string;
}

export type AssistAnswer = Advice & AssistQuota;

export function hasFeedbackOrQuestion({ feedback, question }: AssistContext): boolean {
  return hasFeedbackContent(feedback) || question.trim() !== '';
}
