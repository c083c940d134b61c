import type { ZodError } from 'zod';
import { RECORD_SCHEMAS, type RecordType } from '../records/recordTypes';
import type { RecordFields } from './change';
import { isJsonObject } from './json';

export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
}

// SQLite and PostgreSQL both refuse deeply nested JSON.
const MAX_DEPTH = 32;

/** Checks what the schemas do not: unknown fields, and `__proto__`, which zod skips. */
function assertStorableJson(value: unknown, depth: number): void {
  if (typeof value === 'number' && !Number.isFinite(value)) throw new InvalidRecordError('A number is not finite');
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_DEPTH) throw new InvalidRecordError(`Nesting exceeds ${MAX_DEPTH} levels`);
  if (Object.hasOwn(value, '__proto__')) throw new InvalidRecordError('__proto__ is not a valid key');
  for (const child of Object.values(value)) assertStorableJson(child, depth + 1);
}

/** Describes the first issue as `root.path: message`. */
export function formatValidationError(root: string, { issues: [issue] }: ZodError): string {
  return `${[root, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`;
}

/** Puts back, at every depth, the keys of `input` that the schema stripped from `parsed`. */
function restoreUnknownFields(input: unknown, parsed: unknown): unknown {
  if (input === parsed) return parsed;
  if (Array.isArray(input) && Array.isArray(parsed)) {
    return parsed.map((item, index) => restoreUnknownFields(input[index], item));
  }
  if (!isJsonObject(input) || !isJsonObject(parsed)) return parsed;
  const restored = { ...input };
  for (const key of Object.keys(parsed)) restored[key] = restoreUnknownFields(input[key], parsed[key]);
  return restored;
}

/**
 * Validates `input` and fills in defaults. Unknown fields are kept, so an older version cannot erase a newer one's data.
 * `id` and `userId` are dropped: they belong to the record's key.
 */
export function parseRecordData(type: RecordType, input: unknown): RecordFields {
  assertStorableJson(input, 1);
  const result = RECORD_SCHEMAS[type].safeParse(input);
  if (!result.success) throw new InvalidRecordError(formatValidationError(type, result.error));
  const { id, userId, ...data } = restoreUnknownFields(input, result.data) as RecordFields;
  return data;
}
