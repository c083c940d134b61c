import { formatDate } from '@crossweight/core/dates/calendarDates';
import { listRelevantMeasures } from '@crossweight/core/parts/life';
import { hasUsage } from '@crossweight/core/parts/usage';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import type { PartDetail } from '../../db/parts/partDetail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../common/AppText';
import { ListRow, RowGroup } from '../common/ListRow';
import { Metric, MetricRow } from '../common/Metric';
import { Divider, Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { describeUsage, formatAmount } from './partText';

export function PartUsageSection({
  detail: { part, period, uncountedSessions },
  today,
}: {
  detail: PartDetail;
  today: string;
}) {
  const { t } = useTranslation('parts');
  const navigation = useAppNavigation();
  const measures = listRelevantMeasures(part);
  const lastRebuild = part.rebuilds.at(-1);
  const sources = [
    { title: t('detail.starting'), usage: period.starting },
    { title: t('detail.fromSessions'), usage: period.fromSessions },
    { title: t('detail.added'), usage: period.added },
  ].filter(({ usage }) => hasUsage(usage));

  return (
    <>
      <Section
        title={
          lastRebuild ? t('detail.usageSinceRebuild', { date: formatDate(lastRebuild.date, today) }) : t('detail.usage')
        }
      >
        <Panel>
          <MetricRow>
            {measures.map((measure) => (
              <Metric key={measure} label={t(`measures.${measure}`)} value={formatAmount(period.total[measure])} />
            ))}
          </MetricRow>
          {sources.length > 0 && <Divider />}
          {sources.map(({ title, usage }) => (
            <Column key={title} gap="none">
              <AppText variant="captionStrong">{title}</AppText>
              <AppText variant="caption" color="muted">
                {describeUsage(usage, measures)}
              </AppText>
            </Column>
          ))}
          <PillButton
            variant="outline"
            isCompact
            icon="add"
            label={t('usageForm.title')}
            onPress={() => navigation.navigate('PartUsage', { partId: part.id })}
          />
        </Panel>
      </Section>
      {uncountedSessions.length > 0 && (
        <Section title={t('detail.uncounted', { count: period.uncountedRuns.length })}>
          <AppText variant="caption" color="muted">
            {t(part.lifeHours ? 'detail.uncountedHoursHint' : 'detail.uncountedLapsHint')}
          </AppText>
          <RowGroup>
            {uncountedSessions.map((session) => (
              <ListRow
                key={session.id}
                title={getSessionName(session)}
                subtitle={`${session.track} · ${formatDate(session.date, today)}`}
                onPress={() => navigation.navigate('Session', { sessionId: session.id, tab: 'timing' })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
