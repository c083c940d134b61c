import type { Vehicle } from '@crossweight/core/records/vehicle';
import { useTranslation } from 'react-i18next';
import { countVehicleRecords, deleteVehicle, setVehicleArchived } from '../db/vehicles/vehicleDeletion';
import { askChoice } from '../stores/dialogStore';
import { useAppNavigation } from './useAppNavigation';
import { useDatabase } from './useDatabase';
import { useWrite } from './useWrite';

/** Returns a function that says what deleting a vehicle deletes, offers to archive it, and applies the choice. */
export function useVehicleDeletion() {
  const { t } = useTranslation('garage');
  const navigation = useAppNavigation();
  const database = useDatabase();
  const runWrite = useWrite();

  return async function confirmVehicleDeletion(vehicle: Vehicle): Promise<void> {
    const counts = await countVehicleRecords(database, vehicle.id);
    const message = t('delete.message', {
      baseSetups: t('delete.baseSetups', { count: counts.baseSetupCount }),
      weekends: t('delete.weekends', { count: counts.weekendCount }),
      sessions: t('delete.sessions', { count: counts.sessionCount }),
      laps: t('delete.laps', { count: counts.lapCount }),
    });
    const archiveOption = { value: 'archive', label: t('delete.archiveInstead') };
    const deleteOption = { value: 'delete', label: t('delete.action'), variant: 'destructive' } as const;
    const choice = await askChoice({
      title: t('delete.title', { name: vehicle.name }),
      message: vehicle.archivedAt ? message : `${message}\n\n${t('delete.archiveHint')}`,
      options: vehicle.archivedAt ? [deleteOption] : [archiveOption, deleteOption],
    });
    if (choice === null) return;
    await runWrite(
      (transaction) =>
        choice === 'delete'
          ? deleteVehicle(transaction, vehicle.id)
          : setVehicleArchived(transaction, vehicle.id, true),
      () => navigation.popToTop(),
    );
  };
}
