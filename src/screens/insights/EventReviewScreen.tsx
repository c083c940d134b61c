import { formatDateRange } from '@crossweight/core/dates/calendarDates';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { LabeledPanel } from '../../components/common/LabeledPanel';
import { MessageView } from '../../components/common/MessageView';
import { Metric, MetricRow } from '../../components/common/Metric';
import { Panel } from '../../components/common/Panel';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import type { TitleBarProps } from '../../components/common/TitleBar';
import { ReviewActions } from '../../components/review/ReviewActions';
import { buildReviewContent } from '../../components/review/reviewContent';
import { buildReviewDocument } from '../../components/review/reviewDocument';
import { ReviewNote } from '../../components/review/ReviewNote';
import { ReviewTimeline } from '../../components/review/ReviewTimeline';
import { loadSessionTimeline, type SessionTimeline, TIMELINE_TABLES } from '../../db/sessions/sessionTimeline';
import { printHtml } from '../../device/printing';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';

export function EventReviewScreen({ route }: ScreenProps<'EventReview'>) {
  const { t } = useTranslation('insights');
  const today = useToday();
  const preferences = useUnitPreferences();
  const query = useLiveQuery(TIMELINE_TABLES, loadSessionTimeline, route.params.weekendId);

  function buildTitleBar(timeline: SessionTimeline): TitleBarProps {
    const { weekend, vehicle } = timeline;
    const printReview = () => printHtml(buildReviewDocument(timeline, preferences));
    return {
      title: weekend.track,
      subtitle: joinDetails(formatDateRange(weekend.startDate, weekend.endDate, today), vehicle.name),
      actions: [{ icon: 'print-outline', label: t('review.print'), onPress: printReview }],
    };
  }

  function renderReview(timeline: SessionTimeline) {
    const { metrics, steps, notes } = buildReviewContent(timeline, preferences);
    return (
      <>
        <ScrollContent>
          {steps.length === 0 ? (
            <MessageView icon="flag-outline" title={t('review.empty.title')} message={t('review.empty.message')} />
          ) : (
            <>
              <Panel>
                <MetricRow>
                  {metrics.map((metric) => (
                    <Metric key={metric.label} {...metric} />
                  ))}
                </MetricRow>
              </Panel>
              <ReviewTimeline steps={steps} />
            </>
          )}
          {notes.map(({ label, text }) => (
            <LabeledPanel key={label} label={label}>
              <AppText selectable>{text}</AppText>
            </LabeledPanel>
          ))}
          <ReviewNote key={timeline.weekend.id} weekend={timeline.weekend} />
        </ScrollContent>
        <ReviewActions timeline={timeline} />
      </>
    );
  }

  return (
    <ScreenLayout {...(query.data ? buildTitleBar(query.data) : { title: t('review.title') })}>
      <QueryView query={query}>{renderReview}</QueryView>
    </ScreenLayout>
  );
}
