import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { PartActionForm } from '../../components/parts/PartActionForm';
import { loadPartWithVehicles } from '../../db/parts/vehicleChoices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function PartActionScreen({ route, navigation }: ScreenProps<'PartAction'>) {
  const { partId, action } = route.params;
  const { t } = useTranslation('parts');
  const query = useLiveQuery(['parts', 'vehicles'], loadPartWithVehicles, partId);

  return (
    <ScreenLayout title={t(`action.titles.${action}`)} subtitle={query.data?.part?.name}>
      <QueryView query={query}>
        {({ part, vehicles }) =>
          part && <PartActionForm part={part} action={action} vehicles={vehicles} onSaved={() => navigation.goBack()} />
        }
      </QueryView>
    </ScreenLayout>
  );
}
