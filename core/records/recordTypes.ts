import type { z } from 'zod';
import { adjustmentSchema } from './adjustment';
import { assistRequestSchema } from './assistRequest';
import { feedbackSchema } from './feedback';
import { lapSetSchema } from './lapSet';
import { partSchema } from './part';
import { scheduleEventSchema } from './scheduleEvent';
import { sessionSchema } from './session';
import { setupSchema } from './setup';
import { shareSchema } from './share';
import { timingUploadSchema } from './timingUpload';
import { userSchema } from './user';
import { vehicleSchema } from './vehicle';
import { weekendSchema } from './weekend';

/** Declared in topological order: every parent type precedes its child types. */
export const RECORD_SCHEMAS = {
  user: userSchema,
  vehicle: vehicleSchema,
  weekend: weekendSchema,
  session: sessionSchema,
  setup: setupSchema,
  adjustment: adjustmentSchema,
  feedback: feedbackSchema,
  lapSet: lapSetSchema,
  timingUpload: timingUploadSchema,
  assistRequest: assistRequestSchema,
  part: partSchema,
  scheduleEvent: scheduleEventSchema,
  share: shareSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** A record's fields as a caller supplies them; fields with a default may be omitted. */
export type RecordInput<Type extends RecordType> = z.input<(typeof RECORD_SCHEMAS)[Type]>;
export type RecordData<Type extends RecordType> = z.output<(typeof RECORD_SCHEMAS)[Type]>;
export type StoredRecord<Type extends RecordType> = RecordData<Type> & { id: string };
