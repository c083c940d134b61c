import type { RecordType } from '../records/recordTypes';
import type { KeyedRecord, RecordKey } from './change';

/** A child needs its parent to exist, and is deleted with it. Every other id field is a reference that may dangle. */
export interface ParentRelation {
  parentType: RecordType;
  field: string;
  column: string;
}

const VEHICLE: ParentRelation = { parentType: 'vehicle', field: 'vehicleId', column: 'vehicle_id' };
const WEEKEND: ParentRelation = { parentType: 'weekend', field: 'weekendId', column: 'weekend_id' };
const SESSION: ParentRelation = { parentType: 'session', field: 'sessionId', column: 'session_id' };
const SETUP: ParentRelation = { parentType: 'setup', field: 'setupId', column: 'setup_id' };

export const PARENT_RELATIONS: Record<RecordType, readonly ParentRelation[]> = {
  user: [],
  vehicle: [],
  weekend: [VEHICLE],
  session: [WEEKEND],
  setup: [VEHICLE, WEEKEND, SESSION],
  adjustment: [SESSION],
  feedback: [SESSION],
  lapSet: [SESSION],
  timingUpload: [SESSION],
  assistRequest: [SESSION, SETUP],
  part: [],
  scheduleEvent: [],
  share: [SETUP],
};

export function listParentKeys({ type, data }: Pick<KeyedRecord, 'type' | 'data'>): RecordKey[] {
  return PARENT_RELATIONS[type].flatMap(({ parentType, field }) => {
    const parentId = data[field];
    return typeof parentId === 'string' ? [{ type: parentType, id: parentId }] : [];
  });
}

/** A later edit cannot undo these deletes, because the record would return without its children. */
export function isDeleteFinal(type: RecordType): boolean {
  return type === 'vehicle' || type === 'weekend' || type === 'session';
}

/** Devices pull these records and never push them. */
export function isServerAuthored(type: RecordType): boolean {
  return type === 'share';
}
