import { useTranslation } from 'react-i18next';
import { MessageView } from '../../components/common/MessageView';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { WeekendForm } from '../../components/weekends/WeekendForm';
import { loadWeekendFormData, WEEKEND_FORM_TABLES } from '../../db/weekends/weekendFormData';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function WeekendFormScreen({ route, navigation }: ScreenProps<'WeekendForm'>) {
  const { weekendId, ...prefill } = route.params ?? {};
  const { t } = useTranslation(['weekends', 'garage']);
  const query = useLiveQuery(WEEKEND_FORM_TABLES, loadWeekendFormData, weekendId);
  return (
    <ScreenLayout title={t(weekendId ? 'form.editTitle' : 'form.newTitle')}>
      <QueryView query={query}>
        {(data) =>
          data.vehicles.length > 0 ? (
            <WeekendForm data={data} prefill={prefill} />
          ) : (
            <MessageView
              icon="car-sport-outline"
              title={t('form.noVehicles.title')}
              message={t('form.noVehicles.message')}
            >
              <PillButton
                label={t('garage:addVehicle')}
                onPress={() => navigation.navigate('VehicleForm', { afterSave: 'back' })}
              />
            </MessageView>
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
