import { formatDate, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import type { Setup } from '@crossweight/core/records/setup';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { joinDetails } from '../../i18n/joinDetails';
import { AppText } from '../common/AppText';
import { ListRow, RowGroup } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { Section } from '../common/Section';

export function BaseSetupsSection({ vehicleId, baseSetups }: { vehicleId: string; baseSetups: Setup[] }) {
  const { t } = useTranslation('garage');
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Section title={t('detail.baseSetups')}>
      {baseSetups.length === 0 ? (
        <AppText color="muted">{t('detail.noBaseSetups')}</AppText>
      ) : (
        <RowGroup>
          {baseSetups.map(({ id, name, values, updatedAt }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={joinDetails(
                t('detail.valueCount', { count: Object.keys(values).length }),
                formatDate(toCalendarDate(updatedAt), today),
              )}
              onPress={() => navigation.navigate('SetupEditor', { vehicleId, setupId: id })}
            />
          ))}
        </RowGroup>
      )}
      <PillButton
        variant="outline"
        isCompact
        icon="add"
        label={t('detail.newBaseSetup')}
        onPress={() => navigation.navigate('SetupEditor', { vehicleId })}
      />
    </Section>
  );
}
