import { weekendSchema } from '@crossweight/core/records/weekend';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { LastTimeHere } from '../../components/tracks/LastTimeHere';
import { TrackField, trackNameSchema } from '../../components/weekends/TrackField';
import { loadVehicleDetail, VEHICLE_DETAIL_TABLES, type VehicleDetail } from '../../db/vehicles/vehicleQueries';
import { startRacing } from '../../db/weekends/startRacing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

const formSchema = weekendSchema.pick({ baseSetupId: true }).extend({ track: trackNameSchema });

export function StartRacingScreen({ route }: ScreenProps<'StartRacing'>) {
  const { t } = useTranslation('garage');
  const query = useLiveQuery(VEHICLE_DETAIL_TABLES, loadVehicleDetail, route.params.vehicleId);
  return (
    <ScreenLayout title={t('detail.startRacing')} subtitle={query.data?.vehicle.name}>
      <QueryView query={query}>{(detail) => <StartRacingForm {...detail} />}</QueryView>
    </ScreenLayout>
  );
}

function StartRacingForm({ vehicle, baseSetups: [newestBaseSetup], recentSessions }: VehicleDetail) {
  const { t } = useTranslation('garage');
  const navigation = useAppNavigation();
  const { form, control, submitForm } = useDraftForm({
    draftKey: `startRacing:${vehicle.id}`,
    schema: formSchema,
    storedValues: { track: '', baseSetupId: null },
  });
  const [track, baseSetupId = null] = useWatch({ control, name: ['track', 'baseSetupId'] });

  function describeDefaultSetup(): string {
    if (recentSessions.length > 0) return t('startRacing.asLastRaced');
    return newestBaseSetup ? t('startRacing.fromBase', { name: newestBaseSetup.name }) : t('startRacing.fromEmpty');
  }

  function openFirstSession() {
    return submitForm(
      (transaction, values) => startRacing(transaction, { ...values, vehicleId: vehicle.id }),
      (sessionId) => navigation.replace('Session', { sessionId }),
    );
  }

  return (
    <>
      <ScrollContent>
        <TrackField control={control} name="track" autoFocus />
        <LastTimeHere
          track={track}
          vehicleId={vehicle.id}
          selectedSetupId={baseSetupId}
          onSelectSetup={(setupId) => form.setValue('baseSetupId', setupId)}
        />
        {baseSetupId === null && <AppText color="muted">{describeDefaultSetup()}</AppText>}
      </ScrollContent>
      <ActionBar>
        <PillButton icon="flag" label={t('startRacing.start')} onPress={openFirstSession} />
      </ActionBar>
    </>
  );
}
