import { getEarliestRunningEndDate } from '@crossweight/core/weekends/weekendStatus';
import { useTranslation } from 'react-i18next';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { ListRow, RowGroup } from '../../components/common/ListRow';
import { MessageView } from '../../components/common/MessageView';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section, SectionLabel } from '../../components/common/Section';
import { RacingNowCard } from '../../components/garage/RacingNowCard';
import { VehicleCard } from '../../components/garage/VehicleCard';
import { type Garage, GARAGE_TABLES, loadGarage } from '../../db/vehicles/garage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime, useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/types';

export function GarageScreen({ navigation }: ScreenProps<'Garage'>) {
  const { t } = useTranslation(['garage', 'common']);
  const { refresh } = useSync();
  const today = useToday();
  const earliestRunningEndDate = useCurrentTime(getEarliestRunningEndDate);
  const query = useLiveQuery(GARAGE_TABLES, loadGarage, today, earliestRunningEndDate);

  return (
    <ScreenLayout
      title={t('common:tabs.GarageTab')}
      isTabRoot
      actions={[
        { icon: 'search', label: t('search'), onPress: () => navigation.navigate('Search') },
        { icon: 'enter-outline', label: t('enterShareCode'), onPress: () => navigation.navigate('EnterShareCode') },
      ]}
    >
      <QueryView query={query}>
        {(garage) => (
          <ScrollContent onRefresh={refresh} hasFloatingButton>
            <GarageContent garage={garage} today={today} />
          </ScrollContent>
        )}
      </QueryView>
      <FloatingAddButton label={t('addVehicle')} onPress={() => navigation.navigate('VehicleForm')} />
    </ScreenLayout>
  );
}

function GarageContent({ garage, today }: { garage: Garage; today: string }) {
  const { t } = useTranslation('garage');
  const navigation = useAppNavigation();
  const { runningTimelines, vehicles, archivedVehicles } = garage;

  if (vehicles.length + archivedVehicles.length === 0) {
    return <MessageView icon="car-sport-outline" title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <>
      {runningTimelines.map((timeline) => (
        <RacingNowCard key={timeline.weekend.id} timeline={timeline} draftKeys={garage.draftKeys} />
      ))}
      {vehicles.length > 0 && <SectionLabel title={t('vehicles')} />}
      {vehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} today={today} />
      ))}
      <Section title={t('notebook')}>
        <RowGroup>
          <ListRow icon="book-outline" title={t('trackBook')} onPress={() => navigation.navigate('TrackBook')} />
          <ListRow icon="construct-outline" title={t('parts')} onPress={() => navigation.navigate('Parts')} />
        </RowGroup>
      </Section>
      {archivedVehicles.length > 0 && <SectionLabel title={t('archived')} />}
      {archivedVehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} today={today} />
      ))}
    </>
  );
}
