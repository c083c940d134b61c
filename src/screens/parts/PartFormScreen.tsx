import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { PartForm } from '../../components/parts/PartForm';
import { loadPartWithVehicles } from '../../db/parts/vehicleChoices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function PartFormScreen({ route, navigation }: ScreenProps<'PartForm'>) {
  const { partId, vehicleId = null, kind } = route.params ?? {};
  const { t } = useTranslation('parts');
  const query = useLiveQuery(['parts', 'vehicles'], loadPartWithVehicles, partId);

  return (
    <ScreenLayout title={t(partId ? 'detail.edit' : 'addPart')}>
      <QueryView query={query}>
        {({ part, vehicles }) => (
          <PartForm
            part={part}
            initialValues={{ vehicleId, isTireSet: kind === 'tireSet' }}
            vehicles={vehicles}
            onSaved={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
