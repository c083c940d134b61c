import { createHash } from 'node:crypto';
import { instantSchema, recordIdSchema } from '@crossweight/core/records/fields';
import { RECORD_TYPES } from '@crossweight/core/records/recordTypes';
import type { RecordFields, RecordKey } from '@crossweight/core/sync/change';
import { isJsonObject, replaceUnstorableCharacters } from '@crossweight/core/sync/json';
import type { Rejection, RejectionCode } from '@crossweight/core/sync/protocol';
import { formatValidationError, InvalidRecordError, parseRecordData } from '@crossweight/core/sync/recordValidation';
import { isServerAuthored } from '@crossweight/core/sync/relations';
import { z } from 'zod';

const MAX_RECORD_BYTES = 1_000_000;
const MAX_EDITED_AT = Date.UTC(10_000, 0);

export interface ValidChange extends RecordKey {
  editedAt: number;
  baseEditedAt: number | null;
  /** `null` for a delete. */
  data: RecordFields | null;
  byteCount: number;
  fingerprint: string;
}

const editedAtSchema = z.int().min(0).max(MAX_EDITED_AT);
const changeSchema = z
  .object({
    type: z.enum(RECORD_TYPES),
    id: recordIdSchema,
    editedAt: editedAtSchema,
    baseEditedAt: editedAtSchema.nullable().default(null),
    deleted: z.boolean().default(false),
    data: z.unknown().default(null),
  })
  .refine(({ deleted, data }) => deleted === (data === null), 'Expected either data or deleted: true');

/** A version that was pulled and is sent again has `jsonb`'s key order, and must keep its fingerprint. */
function sortKeysDeeply(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(sortKeysDeeply);
  if (!isJsonObject(value)) return value;
  const sorted: RecordFields = {};
  for (const key of Object.keys(value).sort()) sorted[key] = sortKeysDeeply(value[key]);
  return sorted;
}

function createRejection(input: unknown, code: RejectionCode, message: string): Rejection {
  const { type, id } = isJsonObject(input) ? input : {};
  return { type: typeof type === 'string' ? type : '', id: typeof id === 'string' ? id : '', code, message };
}

export function validateChange(userId: string, input: unknown): ValidChange | Rejection {
  const result = changeSchema.safeParse(input);
  if (!result.success) return createRejection(input, 'invalid_change', formatValidationError('change', result.error));

  const { type, id, editedAt, baseEditedAt, deleted } = result.data;
  if (isServerAuthored(type)) return createRejection(input, 'read_only', `A ${type} cannot be pushed`);
  if (type === 'user' && (deleted || id !== userId)) {
    return createRejection(input, 'read_only', "A user record has the account's id and cannot be deleted");
  }

  let data: RecordFields | null;
  try {
    data = deleted ? null : parseRecordData(type, result.data.data);
  } catch (error) {
    if (error instanceof InvalidRecordError) return createRejection(input, 'invalid_record', error.message);
    throw error;
  }

  // Other programs may delete a vehicle by setting its deletedAt.
  if (type === 'vehicle' && instantSchema.safeParse(data?.deletedAt).success) data = null;

  const json = JSON.stringify(sortKeysDeeply(data));
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_RECORD_BYTES)
    return createRejection(input, 'too_large', `data exceeds ${MAX_RECORD_BYTES} bytes`);
  if (replaceUnstorableCharacters(json) !== json) {
    return createRejection(input, 'invalid_record', 'data contains a NUL character or an unpaired surrogate');
  }

  const fingerprint = createHash('sha256').update(`${editedAt}:${json}`).digest('base64url').slice(0, 12);
  return { type, id, editedAt, baseEditedAt, data, byteCount, fingerprint };
}
