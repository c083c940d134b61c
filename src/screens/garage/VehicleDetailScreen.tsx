import type { Vehicle } from '@crossweight/core/records/vehicle';
import { getClassName } from '@crossweight/core/templates/catalog';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { AppText } from '../../components/common/AppText';
import { BelowFold } from '../../components/common/BelowFold';
import { Notice } from '../../components/common/Notice';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Row } from '../../components/common/Stack';
import { BaseSetupsSection } from '../../components/garage/BaseSetupsSection';
import { RecentSessionsSection } from '../../components/garage/RecentSessionsSection';
import { VehiclePartsSection } from '../../components/parts/VehiclePartsSection';
import { setVehicleArchived } from '../../db/vehicles/vehicleDeletion';
import { loadVehicleDetail, VEHICLE_DETAIL_TABLES } from '../../db/vehicles/vehicleQueries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';
import { useVehicleDeletion } from '../../hooks/useVehicleDeletion';
import { useWrite } from '../../hooks/useWrite';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';
import { showActionMenu } from '../../stores/dialogStore';

export function VehicleDetailScreen({ route, navigation }: ScreenProps<'VehicleDetail'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation(['garage', 'common']);
  const { refresh } = useSync();
  const runWrite = useWrite();
  const confirmVehicleDeletion = useVehicleDeletion();
  const query = useLiveQuery(VEHICLE_DETAIL_TABLES, loadVehicleDetail, vehicleId);
  const loadedVehicle = query.data?.vehicle;

  function toggleArchived(vehicle: Vehicle) {
    return runWrite((transaction) => setVehicleArchived(transaction, vehicleId, !vehicle.archivedAt));
  }

  function showVehicleMenu(vehicle: Vehicle) {
    showActionMenu(vehicle.name, [
      {
        icon: 'create-outline',
        label: t('form.editTitle'),
        onPress: () => navigation.navigate('VehicleForm', { vehicleId }),
      },
      { icon: 'book-outline', label: t('trackBook'), onPress: () => navigation.navigate('TrackBook', { vehicleId }) },
      {
        icon: 'archive-outline',
        label: t(vehicle.archivedAt ? 'detail.unarchive' : 'detail.archive'),
        onPress: () => toggleArchived(vehicle),
      },
      {
        icon: 'trash-outline',
        label: t('delete.action'),
        isDestructive: true,
        onPress: () => confirmVehicleDeletion(vehicle),
      },
    ]);
  }

  return (
    <ScreenLayout
      title={loadedVehicle?.name ?? t('detail.title')}
      subtitle={
        loadedVehicle &&
        joinDetails(
          loadedVehicle.number && t('detail.number', { number: loadedVehicle.number }),
          getClassName(loadedVehicle.templateId),
        )
      }
      actions={
        loadedVehicle && [
          {
            icon: 'ellipsis-horizontal',
            label: t('common:actions.more'),
            onPress: () => showVehicleMenu(loadedVehicle),
          },
        ]
      }
    >
      <QueryView query={query}>
        {({ vehicle, baseSetups, recentSessions }) => (
          <>
            <ScrollContent onRefresh={refresh}>
              {vehicle.archivedAt !== null && (
                <Notice
                  icon="archive-outline"
                  message={t('detail.archivedNotice')}
                  action={{ label: t('detail.unarchive'), onPress: () => toggleArchived(vehicle) }}
                />
              )}
              {vehicle.notes !== '' && <AppText color="muted">{vehicle.notes}</AppText>}
              <BaseSetupsSection vehicleId={vehicleId} baseSetups={baseSetups} />
              <VehiclePartsSection vehicleId={vehicleId} />
              <BelowFold>
                <RecentSessionsSection sessions={recentSessions} />
              </BelowFold>
            </ScrollContent>
            {vehicle.archivedAt === null && (
              <ActionBar>
                <Row>
                  <PillButton
                    variant="outline"
                    label={t('detail.planWeekend')}
                    onPress={() => navigation.navigate('WeekendForm', { vehicleId })}
                  />
                  <PillButton
                    fillsRow
                    label={t('detail.startRacing')}
                    onPress={() => navigation.navigate('StartRacing', { vehicleId })}
                  />
                </Row>
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
