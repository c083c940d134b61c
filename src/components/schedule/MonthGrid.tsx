import { formatDateWithWeekday } from '@crossweight/core/dates/calendarDates';
import { type AgendaItem, isOnDate } from '@crossweight/core/schedule/agenda';
import { buildMonthGrid } from '@crossweight/core/schedule/months';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tones } from '../../theme/palettes';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { radius, space, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { getItemAppearance } from './eventAppearance';

const WEEKDAY_NAMES = Array.from({ length: 7 }, (_value, weekday) => dayjs().day(weekday).format('dd'));
const MAX_MARKERS = 3;
const DAY_CIRCLE_SIZE = 32;
const MARKER_SIZE = 6;
/** Seven columns leave no room for larger text. */
const GRID_FONT_SCALE = 1.3;

interface MonthGridProps {
  month: string;
  today: string;
  items: readonly AgendaItem[];
  selectedDate: string | null;
  /** Receives `null` when the selected day is pressed again. */
  onSelectDate: (date: string | null) => void;
}

export function MonthGrid({ month, today, items, selectedDate, onSelectDate }: MonthGridProps) {
  const { t } = useTranslation('schedule');
  const styles = useStyles();
  const palette = usePalette();

  function renderDay(date: string | null, weekday: number) {
    if (date === null) return <View key={weekday} style={styles.cell} />;
    const dayItems = items.filter((item) => isOnDate(item, date));
    const isSelected = date === selectedDate;
    const unselectedColor = date < today ? 'muted' : 'text';
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('month.day', { date: formatDateWithWeekday(date, today), count: dayItems.length })}
        onPress={() => onSelectDate(isSelected ? null : date)}
        style={styles.cell}
      >
        <View style={[styles.circle, date === today && styles.today, isSelected && styles.selected]}>
          <AppText
            variant={dayItems.length > 0 ? 'bodyStrong' : 'body'}
            color={isSelected ? 'onAccent' : unselectedColor}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {dayjs(date).date()}
          </AppText>
        </View>
        {dayItems.length > 0 && (
          <View style={styles.markers}>
            {dayItems.slice(0, MAX_MARKERS).map((item) => (
              <View
                key={item.id}
                style={[styles.marker, { backgroundColor: palette[tones[getItemAppearance(item).tone].foreground] }]}
              />
            ))}
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <Row gap="none" aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <AppText key={name} variant="label" maxFontSizeMultiplier={GRID_FONT_SCALE} style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </Row>
      {buildMonthGrid(month).map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map(renderDay)}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // Extends into the page margins, so that a cell is 44 points wide on a 320-point screen.
  grid: { marginHorizontal: -14 },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: space.xs },
  cell: { flex: 1, height: targetSize.minimum, alignItems: 'center', gap: 2 },
  circle: {
    width: DAY_CIRCLE_SIZE,
    height: DAY_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  today: { borderWidth: 2, borderColor: palette.accent },
  selected: { backgroundColor: palette.accent },
  markers: { flexDirection: 'row', gap: 2 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radius.pill },
}));
