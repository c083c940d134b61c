import { RECORD_TYPES, type RecordData, type RecordType } from '../records/recordTypes';
import type { RecordFields } from './change';

export const RECORD_TABLE_NAMES = {
  user: 'users',
  vehicle: 'vehicles',
  weekend: 'weekends',
  session: 'sessions',
  setup: 'setups',
  adjustment: 'adjustments',
  feedback: 'feedbacks',
  lapSet: 'lap_sets',
  timingUpload: 'timing_uploads',
  assistRequest: 'assist_requests',
  part: 'parts',
  scheduleEvent: 'schedule_events',
  share: 'shares',
} as const satisfies Record<RecordType, string>;
export type RecordTableName = (typeof RECORD_TABLE_NAMES)[RecordType];

/** Instants are `text`, so that they read back exactly as written. `json` holds an object or an array. */
export type ColumnType = 'uuid' | 'text' | 'date' | 'integer' | 'real' | 'boolean' | 'json';

/** A field that is not listed here is stored in the table's `extra` JSON column. */
const COLUMN_TYPES: { [Type in RecordType]: { [Field in keyof RecordData<Type>]?: ColumnType } } = {
  user: { email: 'text', displayName: 'text', units: 'text', pressureUnit: 'text', createdAt: 'text' },
  vehicle: {
    name: 'text',
    templateId: 'text',
    number: 'text',
    notes: 'text',
    pinnedFields: 'json',
    createdAt: 'text',
    archivedAt: 'text',
  },
  weekend: {
    vehicleId: 'uuid',
    track: 'text',
    startDate: 'date',
    endDate: 'date',
    baseSetupId: 'uuid',
    weatherNotes: 'text',
    raceDayNotes: 'text',
    reviewNote: 'text',
    status: 'text',
  },
  session: {
    weekendId: 'uuid',
    type: 'text',
    order: 'integer',
    setupId: 'uuid',
    conditions: 'text',
    startedAt: 'text',
    date: 'date',
    label: 'text',
    trackState: 'text',
    airTempC: 'real',
    trackTempC: 'real',
    readings: 'json',
    startPosition: 'integer',
    finishPosition: 'integer',
    lapsRun: 'integer',
    bestLapMs: 'integer',
    tireSetId: 'uuid',
  },
  setup: {
    vehicleId: 'uuid',
    kind: 'text',
    sessionId: 'uuid',
    weekendId: 'uuid',
    name: 'text',
    templateVersion: 'integer',
    note: 'text',
    updatedAt: 'text',
    values: 'json',
  },
  adjustment: { sessionId: 'uuid', fieldKey: 'text', fromValue: 'text', toValue: 'text', note: 'text' },
  feedback: {
    sessionId: 'uuid',
    entry: 'json',
    middle: 'json',
    exit: 'json',
    entryRating: 'integer',
    middleRating: 'integer',
    exitRating: 'integer',
    text: 'text',
  },
  lapSet: { sessionId: 'uuid', laps: 'json' },
  timingUpload: {
    sessionId: 'uuid',
    fileKey: 'text',
    kind: 'text',
    status: 'text',
    error: 'text',
    fileName: 'text',
    createdAt: 'text',
  },
  assistRequest: {
    sessionId: 'uuid',
    setupId: 'uuid',
    status: 'text',
    createdAt: 'text',
    prompt: 'json',
    suggestions: 'json',
    followUp: 'json',
  },
  part: {
    vehicleId: 'uuid',
    name: 'text',
    category: 'text',
    partNumber: 'text',
    vendorNote: 'text',
    isTireSet: 'boolean',
    installDate: 'date',
    usedLaps: 'integer',
    usedHours: 'real',
    usedRaceDays: 'integer',
    usedHeatCycles: 'integer',
    lifeLaps: 'integer',
    lifeHours: 'real',
    lifeRaceDays: 'integer',
    lifeHeatCycles: 'integer',
    expiryDate: 'date',
    installPriorSessionIds: 'json',
    pastInstalls: 'json',
    rebuilds: 'json',
    addedUsage: 'json',
  },
  scheduleEvent: {
    title: 'text',
    type: 'text',
    date: 'text',
    weekendId: 'uuid',
    reminderMinutes: 'integer',
    track: 'text',
    notes: 'text',
    seriesId: 'uuid',
    partId: 'uuid',
  },
  share: { setupId: 'uuid', code: 'text', createdAt: 'text', revoked: 'boolean', snapshot: 'json' },
};

export interface Column {
  field: string;
  name: string;
  type: ColumnType;
}

/** The layout of a record's table, which is the same in SQLite and PostgreSQL. */
export interface RecordTable {
  name: RecordTableName;
  columns: readonly Column[];
}

function defineRecordTable(recordType: RecordType): RecordTable {
  const columns = Object.entries(COLUMN_TYPES[recordType]).map(([field, type]) => ({
    field,
    name: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    type,
  }));
  return { name: RECORD_TABLE_NAMES[recordType], columns };
}

export const RECORD_TABLES = Object.fromEntries(RECORD_TYPES.map((type) => [type, defineRecordTable(type)])) as Record<
  RecordType,
  RecordTable
>;

/** Maps a record to a row keyed by column name, ready to be sent to either database as JSON. */
export function convertRecordToRow(type: RecordType, id: string, data: RecordFields): Record<string, unknown> {
  const extraEntries = Object.entries(data).filter(([field]) => !Object.hasOwn(COLUMN_TYPES[type], field));
  const row: Record<string, unknown> = { id, extra: extraEntries.length > 0 ? Object.fromEntries(extraEntries) : null };
  for (const column of RECORD_TABLES[type].columns) row[column.name] = data[column.field] ?? null;
  return row;
}
