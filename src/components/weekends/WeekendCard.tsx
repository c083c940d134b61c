import { formatDateRange } from '@crossweight/core/dates/calendarDates';
import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { getWeekendStatus } from '@crossweight/core/weekends/weekendStatus';
import { useTranslation } from 'react-i18next';
import type { WeekendSummary } from '../../db/weekends/weekendList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/joinDetails';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { WeekendStatusTag } from './WeekendStatusTag';

export function WeekendCard({ weekend, today }: { weekend: WeekendSummary; today: string }) {
  const { t } = useTranslation('weekends');
  const navigation = useAppNavigation();
  const { id, track, startDate, endDate, vehicleName, sessionCount, bestLapMs } = weekend;
  const status = getWeekendStatus(weekend, sessionCount, today);
  return (
    <Panel onPress={() => navigation.navigate('WeekendDetail', { weekendId: id })}>
      <Column gap="xs">
        <Row isSpread wraps>
          <AppText variant="label">{formatDateRange(startDate, endDate, today)}</AppText>
          {status !== 'completed' && <WeekendStatusTag status={status} />}
        </Row>
        <Row>
          <Column gap="none" fills>
            <AppText variant="heading">{track}</AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(vehicleName, sessionCount > 0 && t('sessionCount', { count: sessionCount }))}
            </AppText>
          </Column>
          {bestLapMs !== null && <AppText variant="number">{formatLapTime(bestLapMs)}</AppText>}
        </Row>
      </Column>
    </Panel>
  );
}
