import { getFieldOrLegacy } from '@crossweight/core/setups/legacy';
import { getTemplate } from '@crossweight/core/templates/templates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldHistoryChart } from '../../components/charts/FieldHistoryChart';
import { ListContent } from '../../components/common/ListContent';
import { MessageView } from '../../components/common/MessageView';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SectionLabel } from '../../components/common/Section';
import { Column } from '../../components/common/Stack';
import { HistoryRow } from '../../components/history/HistoryRow';
import { type FieldHistory, loadFieldHistory } from '../../db/insights/fieldHistory';
import { SETUP_CONTEXT_TABLES } from '../../db/insights/setupContext';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme/tokens';

const CHART_SESSION_COUNT = 20;

export function FieldHistoryScreen({ route }: ScreenProps<'FieldHistory'>) {
  const { t } = useTranslation('insights');
  const { vehicleId, fieldKey } = route.params;
  const today = useToday();
  const [limit, setLimit] = useState(CHART_SESSION_COUNT);
  const query = keepPreviousData(useLiveQuery(SETUP_CONTEXT_TABLES, loadFieldHistory, vehicleId, fieldKey, limit));
  const vehicle = query.data?.vehicle;
  const title = vehicle ? getFieldOrLegacy(getTemplate(vehicle.templateId), fieldKey).label : t('history.title');

  function renderHistory({ vehicle: { templateId }, entries, hasEarlierSessions }: FieldHistory) {
    const template = getTemplate(templateId);
    const field = getFieldOrLegacy(template, fieldKey);
    const moreButton = hasEarlierSessions && (
      <PillButton variant="link" label={t('history.more')} onPress={() => setLimit(limit * 2)} />
    );
    if (entries.length === 0) {
      return (
        <MessageView
          icon="analytics-outline"
          title={moreButton ? t('history.blank', { count: limit }) : t('history.empty.title')}
          message={t('history.empty.message')}
        >
          {moreButton}
        </MessageView>
      );
    }
    return (
      <ListContent
        data={entries}
        keyExtractor={(entry) => entry.session.id}
        renderItem={({ item }) => <HistoryRow entry={item} template={template} field={field} today={today} />}
        header={
          <Column gap="md" style={styles.header}>
            <FieldHistoryChart field={field} entries={entries.slice(0, CHART_SESSION_COUNT).reverse()} today={today} />
            <SectionLabel title={t('history.sessions')} />
          </Column>
        }
        footer={moreButton || null}
      />
    );
  }

  return (
    <ScreenLayout title={title} subtitle={vehicle?.name}>
      <QueryView query={query}>{renderHistory}</QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
});
