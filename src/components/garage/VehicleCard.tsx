import { formatDate } from '@crossweight/core/dates/calendarDates';
import { getClassName } from '@crossweight/core/templates/catalog';
import { useTranslation } from 'react-i18next';
import type { GarageVehicle } from '../../db/vehicles/garage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { PartWarningBadge } from '../parts/PartWarningBadge';
import { NumberPlate } from './NumberPlate';

export function VehicleCard({ vehicle, today }: { vehicle: GarageVehicle; today: string }) {
  const { t } = useTranslation('garage');
  const navigation = useAppNavigation();

  function describeLastSession(date: string | null): string {
    if (date === null) return t('noSessions');
    return date === today ? t('lastSessionToday') : t('lastSession', { date: formatDate(date, today) });
  }

  return (
    <Panel onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}>
      <Row gap="md">
        <NumberPlate number={vehicle.number} />
        <Column gap="none" fills>
          <AppText variant="label">{getClassName(vehicle.templateId)}</AppText>
          <AppText variant="heading">{vehicle.name}</AppText>
          <AppText variant="caption" color="muted">
            {describeLastSession(vehicle.lastSessionDate)}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <PartWarningBadge warnings={vehicle.partWarnings} />
    </Panel>
  );
}
