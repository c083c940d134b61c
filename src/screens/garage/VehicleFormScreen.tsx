import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { VehicleForm } from '../../components/garage/VehicleForm';
import { getVehicle } from '../../db/vehicles/vehicleQueries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const { t } = useTranslation('garage');
  const vehicleId = route.params?.vehicleId;
  return (
    <ScreenLayout title={t(vehicleId ? 'form.editTitle' : 'form.newTitle')}>
      {vehicleId ? <StoredVehicleForm vehicleId={vehicleId} /> : <VehicleForm vehicle={null} />}
    </ScreenLayout>
  );
}

function StoredVehicleForm({ vehicleId }: { vehicleId: string }) {
  const query = useLiveQuery(['vehicles'], getVehicle, vehicleId);
  return <QueryView query={query}>{(vehicle) => <VehicleForm vehicle={vehicle} />}</QueryView>;
}
