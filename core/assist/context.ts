import { z } from 'zod';
import { adjustmentSchema } from '../records/adjustment';
import { followUpSchema, suggestionSchema } from '../records/assistRequest';
import { CORNER_PHASES, feedbackSchema } from '../records/feedback';
import { instantSchema, noteSchema, recordIdSchema, setupValuesSchema, shortTextSchema } from '../records/fields';
import { sessionSchema } from '../records/session';
import { userSchema } from '../records/user';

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

const adviceSchema = z.object({ suggestions: z.array(suggestionSchema), followUp: followUpSchema.optional() });
export type Advice = z.infer<typeof adviceSchema>;

export const assistQuotaSchema = z.object({ requestsLeft: z.int().min(0), resetsAt: instantSchema });
export type AssistQuota = z.infer<typeof assistQuotaSchema>;

export const assistAnswerSchema = adviceSchema.extend(assistQuotaSchema.shape);
export type AssistAnswer = z.infer<typeof assistAnswerSchema>;

export function hasFeedbackOrQuestion({ feedback, question }: AssistContext): boolean {
  const hasPhaseFeedback = CORNER_PHASES.some(
    (phase) => feedback[phase].length > 0 || feedback[`${phase}Rating`] !== null,
  );
  return hasPhaseFeedback || `${feedback.text}${question}`.trim() !== '';
}
