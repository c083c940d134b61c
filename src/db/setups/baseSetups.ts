import type { Setup } from '@crossweight/core/records/setup';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import { applyPatch, type SetupPatch } from '@crossweight/core/setups/patch';
import type { Reader, Transaction } from '../database';
import { getRecord, listRecords } from '../records';
import { requireFound } from '../requireFound';

type NewBaseSetup = Pick<Setup, 'vehicleId' | 'name' | 'values' | 'templateVersion'> & Partial<Pick<Setup, 'note'>>;

export interface SetupEditorData {
  vehicle: Vehicle;
  /** `null` for a new setup. */
  setup: Setup | null;
  baseSetupCount: number;
}

/** Returns the id of the new setup. */
export async function createBaseSetup(
  transaction: Transaction,
  { vehicleId, name, values, templateVersion, note }: NewBaseSetup,
): Promise<string> {
  const setupId = transaction.generateId();
  const updatedAt = new Date().toISOString();
  await transaction.saveRecord('setup', setupId, {
    vehicleId,
    kind: 'base',
    name,
    values,
    templateVersion,
    note,
    updatedAt,
  });
  return setupId;
}

/** Applies `patch` to the values as they are stored now, so that fields changed by a sync in the meantime survive. */
export async function updateSetup(
  transaction: Transaction,
  setupId: string,
  patch: SetupPatch,
  details: Partial<Pick<Setup, 'name' | 'note'>> = {},
): Promise<void> {
  if (Object.keys({ ...patch, ...details }).length === 0) return;
  const setup = requireFound(await getRecord(transaction, 'setup', setupId), 'setup', setupId);
  await transaction.patchRecord('setup', setupId, {
    ...details,
    values: applyPatch(setup.values, patch),
    updatedAt: new Date().toISOString(),
  });
}

/** Most recently edited first. */
export function listBaseSetups(reader: Reader, vehicleId: string): Promise<Setup[]> {
  return listRecords(reader, 'setup', {
    where: "vehicle_id = ? AND kind = 'base'",
    parameters: [vehicleId],
    orderBy: 'updated_at DESC',
  });
}

async function countBaseSetups(reader: Reader, vehicleId: string): Promise<number> {
  const [row] = await reader.queryRows<{ count: number }>(
    "SELECT count(*) AS count FROM setups WHERE vehicle_id = ? AND kind = 'base'",
    [vehicleId],
  );
  return row?.count ?? 0;
}

/** Returns `null` if the vehicle is missing, or if `setupId` is given and is not one of its base setups. */
export async function loadSetupEditorData(
  reader: Reader,
  vehicleId: string,
  setupId?: string,
): Promise<SetupEditorData | null> {
  const [vehicle, setup, baseSetupCount] = await Promise.all([
    getRecord(reader, 'vehicle', vehicleId),
    setupId ? getRecord(reader, 'setup', setupId) : null,
    countBaseSetups(reader, vehicleId),
  ]);
  const isSetupValid = !setupId || (setup?.kind === 'base' && setup.vehicleId === vehicleId);
  return vehicle && isSetupValid ? { vehicle, setup, baseSetupCount } : null;
}
