import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { recordIdSchema } from '../records/fields';
import { RECORD_TYPES, type RecordType } from '../records/recordTypes';
import type { KeyedRecord } from '../sync/change';
import { formatValidationError, InvalidRecordError, parseRecordData } from '../sync/recordValidation';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportFile';

export const MAX_EXPORT_FILE_MEGABYTES = 100;

export class ImportError extends Error {
  override name = 'ImportError';
  readonly code: 'tooLarge' | 'notJson' | 'notExport' | 'newerVersion' | 'invalidRecord';

  constructor(code: ImportError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int().min(1) });
const bodySchema = z.object({
  records: z.partialRecord(z.enum(RECORD_TYPES), z.array(z.looseObject({ id: recordIdSchema }))),
});

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(legacyHookDecode(bytes));
  } catch (error) {
    throw new ImportError('notJson', String(error));
  }
}

function parseRecord(type: RecordType, record: { id: string }): KeyedRecord {
  try {
    return { type, id: record.id, data: parseRecordData(type, record) };
  } catch (error) {
    if (error instanceof InvalidRecordError) throw new ImportError('invalidRecord', `${error.message} (${record.id})`);
    throw error;
  }
}

/** Returns the file's records, parents first. Throws `ImportError`. */
export function parseExportFile(bytes: Uint8Array): KeyedRecord[] {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new ImportError('notExport', formatValidationError('file', header.error));
  if (header.data.version > EXPORT_VERSION) throw new ImportError('newerVersion', `version is ${header.data.version}`);
  const body = bodySchema.safeParse(json);
  if (!body.success) throw new ImportError('invalidRecord', formatValidationError('file', body.error));
  return RECORD_TYPES.flatMap((type) => (body.data.records[type] ?? []).map((record) => parseRecord(type, record)));
}
