import { RECORD_SCHEMAS, type RecordType } from '../records/recordTypes';
import type { RecordFields } from './change';
import { isJsonObject } from './json';

export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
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
  const result = RECORD_SCHEMAS[type].safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new InvalidRecordError(`${[type, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`);
  }
  const { id, userId, ...data } = restoreUnknownFields(input, result.data) as RecordFields;
  return data;
}
