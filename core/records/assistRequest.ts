import { z } from 'zod';
import { countSchema, defineOptional, instantSchema, recordIdSchema, shortTextSchema } from './fields';

const sentenceSchema = z.string().max(2_000);
const storedValueSchema = z.union([z.number(), shortTextSchema]);

const suggestionEditSchema = z.object({
  fieldKey: shortTextSchema,
  /** Direction of the stored value, or of a choice's index in its list. */
  direction: z.enum(['increase', 'decrease']),
  /** `from` and `to` are absent when the field is blank. */
  from: storedValueSchema.optional(),
  to: storedValueSchema.optional(),
});
export type SuggestionEdit = z.infer<typeof suggestionEditSchema>;

/** How the rating moved after this racer's earlier uses of the same change. */
const evidenceSchema = z.object({
  helpedCount: countSchema,
  worsenedCount: countSchema,
  totalCount: countSchema,
  text: sentenceSchema,
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const suggestionSchema = z.object({
  change: sentenceSchema,
  reason: sentenceSchema,
  effect: sentenceSchema,
  edits: z.array(suggestionEditSchema).max(20).default([]),
  /** `change` without its numbers. */
  title: sentenceSchema.optional(),
  /** The size of the change, such as "2 in". */
  step: sentenceSchema.optional(),
  /** A calculated number after the change, such as "Rear stagger 11 ½ in". */
  result: sentenceSchema.optional(),
  minutes: countSchema.optional(),
  source: sentenceSchema.optional(),
  evidence: evidenceSchema.optional(),
  /** Says what a change does, without recommending it. */
  isExplanation: z.boolean().optional(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const followUpSchema = z.object({
  question: sentenceSchema,
  /** To answer, send the request again with the chip's `text` appended to `question`. */
  chips: z.array(z.object({ label: shortTextSchema, text: shortTextSchema })).max(20),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export const assistRequestSchema = z.object({
  sessionId: defineOptional(recordIdSchema),
  setupId: recordIdSchema,
  /** The `AssistContext` that was sent. */
  prompt: z.record(z.string(), z.unknown()),
  status: z.enum(['pending', 'done', 'failed']),
  suggestions: z.array(suggestionSchema).max(20).default([]),
  followUp: defineOptional(followUpSchema),
  createdAt: instantSchema,
});
export type AssistRequest = z.infer<typeof assistRequestSchema> & { id: string };
