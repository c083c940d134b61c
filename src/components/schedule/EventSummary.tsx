import { formatDate, formatDateRange, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { formatEventTime } from '@crossweight/core/schedule/eventDates';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../db/schedule/scheduleQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { joinDetails } from '../../i18n/joinDetails';
import { AppText } from '../common/AppText';
import { ListRow, RowGroup } from '../common/ListRow';
import { Metric, MetricRow } from '../common/Metric';
import { Panel } from '../common/Panel';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { Tag } from '../common/Tag';
import { AlertAccessNotice } from './AlertAccessNotice';
import { EVENT_APPEARANCE } from './eventAppearance';
import { describeReminder } from './reminderText';

export function EventSummary({ detail: { event, followingCount, weekend, part } }: { detail: EventDetail }) {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const today = useToday();
  const date = toCalendarDate(event.date);

  return (
    <ScrollContent>
      <Panel>
        <Row>
          <Tag label={t(`types.${event.type}`)} {...EVENT_APPEARANCE[event.type]} />
        </Row>
        <AppText variant="subtitle" role="heading" selectable>
          {event.title}
        </AppText>
        <MetricRow>
          <Metric label={dayjs(date).format('dddd')} value={formatDate(date, today)} />
          <Metric label={t('form.time')} value={formatEventTime(event.date)} />
        </MetricRow>
      </Panel>
      {event.reminderMinutes !== null && date >= today && <AlertAccessNotice />}
      <RowGroup>
        {event.track !== '' && <ListRow icon="location-outline" title={t('form.track')} subtitle={event.track} />}
        <ListRow
          icon="notifications-outline"
          title={t('reminder.label')}
          subtitle={describeReminder(event.reminderMinutes)}
        />
        {followingCount > 0 && (
          <ListRow
            icon="repeat-outline"
            title={t('form.repeat')}
            subtitle={t('series.following', { count: followingCount })}
          />
        )}
        {weekend && (
          <ListRow
            icon="flag-outline"
            title={t('weekend')}
            subtitle={joinDetails(formatDateRange(weekend.startDate, weekend.endDate, today), weekend.vehicleName)}
          />
        )}
        {part && (
          <ListRow
            icon="construct-outline"
            title={t('detail.part')}
            subtitle={part.name}
            onPress={() => navigation.navigate('PartDetail', { partId: part.id })}
          />
        )}
      </RowGroup>
      {event.notes !== '' && (
        <Section title={t('form.notes')}>
          <Panel>
            <AppText selectable>{event.notes}</AppText>
          </Panel>
        </Section>
      )}
    </ScrollContent>
  );
}
