import { toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { reclaimReleasedUsage } from '@crossweight/core/parts/partChanges';
import type { Transaction } from '../database';
import { listRecords } from '../records';
import { listSessionRuns } from './sessionRuns';

/** Call once after an import restores a vehicle: tire sets count its sessions again, and must not count them twice. */
export async function reclaimTireSetUsage(
  transaction: Transaction,
  vehicle: { id: string; name: string },
  deletedVehicleIds: readonly string[],
): Promise<void> {
  const tireSets = await listRecords(transaction, 'part', { where: 'is_tire_set' });
  const runs = await listSessionRuns(transaction, tireSets, () => 0);
  const restored = { vehicle, runs, today: toCalendarDate(Date.now()) };
  for (const tireSet of tireSets) {
    await transaction.patchRecord('part', tireSet.id, reclaimReleasedUsage(tireSet, deletedVehicleIds, restored));
  }
}
