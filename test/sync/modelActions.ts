import { deriveAdjustmentId, deriveFeedbackId, deriveSessionSetupId } from '@crossweight/core/records/derivedIds';
import type { RecordType } from '@crossweight/core/records/recordTypes';
import type { Transaction } from '../../src/db/database';
import { listRecords } from '../../src/db/records';
import { createSampleRecords } from '../support/sampleRecords';

const samples = createSampleRecords();

/** The field of each modelled record type that holds the typed text. */
export const TEXT_FIELDS = {
  vehicle: 'notes',
  weekend: 'reviewNote',
  session: 'conditions',
  setup: 'note',
  adjustment: 'note',
  feedback: 'text',
  part: 'vendorNote',
} as const;
export type ModelledType = keyof typeof TEXT_FIELDS;

export interface UserAction {
  operation: 'create' | 'edit' | 'delete';
  type: ModelledType;
  /** Selects the record, or its parent, among those on the device. */
  selector: number;
}

interface NewValues {
  id: string;
  text: string;
}

async function selectRecord<Type extends RecordType>(transaction: Transaction, type: Type, selector: number) {
  const records = await listRecords(transaction, type, { orderBy: 'id' });
  return records[selector % records.length];
}

async function createRecord(transaction: Transaction, { type, selector }: UserAction, { id, text }: NewValues) {
  if (type === 'part') return transaction.saveRecord(type, id, { name: 'Part', vendorNote: text });

  // Where the parent is missing, the parent is created instead.
  const vehicle = await selectRecord(transaction, 'vehicle', selector);
  if (!vehicle || type === 'vehicle')
    return transaction.saveRecord('vehicle', id, { ...samples.vehicle.data, notes: text });
  if (type === 'setup')
    return transaction.saveRecord(type, id, { ...samples.baseSetup.data, vehicleId: vehicle.id, note: text });

  const weekend = await selectRecord(transaction, 'weekend', selector);
  if (!weekend || type === 'weekend') {
    return transaction.saveRecord('weekend', id, { ...samples.weekend.data, vehicleId: vehicle.id, reviewNote: text });
  }

  const sessionId = (await selectRecord(transaction, 'session', selector))?.id;
  if (!sessionId || type === 'session') {
    const setupId = deriveSessionSetupId(id);
    return transaction.saveRecords([
      { type: 'session', id, data: { ...samples.session.data, weekendId: weekend.id, setupId, conditions: text } },
      {
        type: 'setup',
        id: setupId,
        data: { ...samples.setup.data, vehicleId: weekend.vehicleId, sessionId: id, note: `${text} setup` },
      },
    ]);
  }

  if (type === 'feedback') return transaction.saveRecord(type, deriveFeedbackId(sessionId), { sessionId, text });
  const adjustment = { ...samples.adjustment.data, sessionId, note: text };
  return transaction.saveRecord(type, deriveAdjustmentId(sessionId, adjustment.fieldKey), adjustment);
}

export async function performUserAction(
  transaction: Transaction,
  action: UserAction,
  values: NewValues,
): Promise<void> {
  if (action.operation === 'create') return createRecord(transaction, action, values);
  const record = await selectRecord(transaction, action.type, action.selector);
  if (!record) return createRecord(transaction, action, values);
  if (action.operation === 'delete') return transaction.deleteRecord(action.type, record.id);
  return transaction.patchRecord(action.type, record.id, { [TEXT_FIELDS[action.type]]: values.text });
}
