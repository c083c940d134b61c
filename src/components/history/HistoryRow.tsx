import { formatDate } from '@crossweight/core/dates/calendarDates';
import { calculateMeanRating } from '@crossweight/core/insights/meanRating';
import type { ClassTemplate, TemplateField } from '@crossweight/core/templates/types';
import { formatValue } from '@crossweight/core/units/format';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HistoryEntry } from '../../db/insights/fieldHistory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { joinDetails } from '../../i18n/joinDetails';
import { describeComplaints, describeConditions, formatBestLap } from '../../i18n/raceDetails';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Row } from '../common/Stack';
import { Tag } from '../common/Tag';

interface HistoryRowProps {
  entry: HistoryEntry;
  template: ClassTemplate;
  field: TemplateField;
  today: string;
}

export function HistoryRow({ entry, template, field, today }: HistoryRowProps) {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const preferences = useUnitPreferences();
  const { session, feedback } = entry;
  const rating = calculateMeanRating(feedback);
  const outcome = joinDetails(
    describeConditions(template, session, preferences),
    formatBestLap(entry.bestLapMs),
    describeComplaints(template, feedback),
  );
  return (
    <Panel style={styles.panel} onPress={() => navigation.navigate('Session', { sessionId: session.id })}>
      <Row>
        <AppText variant="smallNumber" style={styles.value}>
          {formatValue(field, entry.value, preferences)}
        </AppText>
        {rating !== null && <Tag label={t('history.rating', { rating: rating.toFixed(1) })} />}
      </Row>
      <AppText variant="caption">
        {joinDetails(getSessionName(session), entry.track, formatDate(entry.date, today))}
      </AppText>
      {outcome !== '' && (
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {outcome}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2, paddingVertical: space.md },
  value: { flex: 1 },
});
