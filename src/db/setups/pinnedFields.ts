import { listPinnedFields } from '@crossweight/core/setups/pinned';
import type { Transaction } from '../database';
import { getRecord } from '../records';
import { requireFound } from '../requireFound';

export async function togglePinnedField(transaction: Transaction, vehicleId: string, fieldKey: string): Promise<void> {
  const vehicle = requireFound(await getRecord(transaction, 'vehicle', vehicleId), 'vehicle', vehicleId);
  const currentKeys = listPinnedFields(vehicle);
  const pinnedFields = currentKeys.includes(fieldKey)
    ? currentKeys.filter((key) => key !== fieldKey)
    : [...currentKeys, fieldKey];
  await transaction.patchRecord('vehicle', vehicleId, { pinnedFields });
}
