import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { VehicleForm } from '../../components/garage/VehicleForm';
import { getVehicle } from '../../db/vehicles/vehicleQueries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function VehicleFormScreen({ route, navigation }: ScreenProps<'VehicleForm'>) {
  const { t } = useTranslation('garage');
  const { vehicleId, afterSave } = route.params ?? {};

  function closeForm(savedVehicleId: string) {
    if (vehicleId || afterSave === 'back') navigation.goBack();
    else navigation.replace('VehicleDetail', { vehicleId: savedVehicleId });
  }

  return (
    <ScreenLayout title={t(vehicleId ? 'form.editTitle' : 'form.newTitle')}>
      {vehicleId ? (
        <StoredVehicleForm vehicleId={vehicleId} onSaved={closeForm} />
      ) : (
        <VehicleForm vehicle={null} onSaved={closeForm} />
      )}
    </ScreenLayout>
  );
}

function StoredVehicleForm({ vehicleId, onSaved }: { vehicleId: string; onSaved: (vehicleId: string) => void }) {
  const query = useLiveQuery(['vehicles'], getVehicle, vehicleId);
  return <QueryView query={query}>{(vehicle) => <VehicleForm vehicle={vehicle} onSaved={onSaved} />}</QueryView>;
}
