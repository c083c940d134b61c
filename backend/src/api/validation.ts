import type { z } from 'zod';
import { BadRequestError } from '../errors';

const MAX_REPORTED_ISSUES = 5;

/** Throws `BadRequestError` with the paths of the invalid fields. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  throw new BadRequestError(issues.map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`).join('; '));
}
