import { z } from 'zod';
import { defineOptional, noteSchema, recordIdSchema, shortTextSchema } from './fields';

export const CORNER_PHASES = ['entry', 'middle', 'exit'] as const;
export type CornerPhase = (typeof CORNER_PHASES)[number];

const chipIdsSchema = z.array(shortTextSchema).max(40).default([]);
const ratingSchema = defineOptional(z.int().min(1).max(5));

export const feedbackSchema = z.object({
  sessionId: recordIdSchema,
  entry: chipIdsSchema,
  middle: chipIdsSchema,
  exit: chipIdsSchema,
  entryRating: ratingSchema,
  middleRating: ratingSchema,
  exitRating: ratingSchema,
  text: noteSchema,
});
export type Feedback = z.infer<typeof feedbackSchema> & { id: string };
