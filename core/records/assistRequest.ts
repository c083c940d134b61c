import { z } from 'zod';
import { defineOptional, instantSchema, recordIdSchema, shortTextSchema } from './fields';

const sentenceSchema = z.string().max(2_000);

const suggestionEditSchema = z.object({
  fieldKey: shortTextSchema,
  /** Direction of the stored value, or of a choice's index in its list. */
  direction: z.enum(['increase', 'decrease']),
  /** Absent when the field is blank. */
  to: z.union([z.number(), shortTextSchema]).optional(),
});

export const suggestionSchema = z.object({
  change: sentenceSchema,
  reason: sentenceSchema,
  effect: sentenceSchema,
  edits: z.array(suggestionEditSchema).max(20).default([]),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const assistRequestSchema = z.object({
  sessionId: defineOptional(recordIdSchema),
  setupId: recordIdSchema,
  prompt: z.record(z.string(), z.unknown()),
  status: z.enum(['pending', 'done', 'failed']),
  suggestions: z.array(suggestionSchema).max(20).default([]),
  createdAt: instantSchema,
});
export type AssistRequest = z.infer<typeof assistRequestSchema> & { id: string };
