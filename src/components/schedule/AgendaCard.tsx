import { formatDateRange } from '@crossweight/core/dates/calendarDates';
import type { AgendaItem } from '@crossweight/core/schedule/agenda';
import { formatEventTime } from '@crossweight/core/schedule/eventDates';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/joinDetails';
import { tones } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { getItemAppearance } from './eventAppearance';

export function AgendaCard({ item, today }: { item: AgendaItem; today: string }) {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { icon, tone } = getItemAppearance(item);
  const isPast = item.endDate < today;
  const dateColor = isPast ? 'muted' : 'page';

  const content =
    item.kind === 'event'
      ? {
          typeName: t(`types.${item.event.type}`),
          title: item.event.title,
          details: [formatEventTime(item.event.date), item.event.track],
          open: () => navigation.navigate('EventDetail', { eventId: item.id }),
        }
      : {
          typeName: t('weekend'),
          title: item.weekend.track,
          details: [formatDateRange(item.startDate, item.endDate, today), item.weekend.vehicleName],
          open: () => navigation.navigate('WeekendDetail', { weekendId: item.id }),
        };

  return (
    <Panel onPress={content.open} style={styles.card}>
      <View style={[styles.date, isPast && styles.pastDate]}>
        <AppText variant="label" color={dateColor}>
          {dayjs(item.startDate).format('ddd')}
        </AppText>
        <AppText variant="number" color={dateColor}>
          {dayjs(item.startDate).date()}
        </AppText>
      </View>
      <Column gap="none" fills>
        <Row gap="xs">
          <Icon name={icon} size={12} color={tones[tone].foreground} />
          <AppText variant="label" color={tones[tone].foreground} style={styles.typeName}>
            {content.typeName}
          </AppText>
        </Row>
        <AppText variant="heading" numberOfLines={2}>
          {content.title}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {joinDetails(...content.details)}
        </AppText>
      </Column>
      {!isPast && item.kind === 'event' && item.event.reminderMinutes !== null && (
        <Icon name="notifications-outline" size={18} color="muted" />
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  date: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell,
    backgroundColor: palette.text,
  },
  pastDate: { backgroundColor: palette.well },
  typeName: { flexShrink: 1 },
}));
