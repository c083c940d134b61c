import { formatDate } from '@crossweight/core/dates/calendarDates';
import { mapValuesToLevels } from '@crossweight/core/insights/fieldLevels';
import { calculateMeanRating, MAX_RATING } from '@crossweight/core/insights/meanRating';
import type { TemplateField } from '@crossweight/core/templates/types';
import { formatValue } from '@crossweight/core/units/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import type { HistoryEntry } from '../../db/insights/fieldHistory';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { usePalette } from '../../theme/themedStyles';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';

const CHART_HEIGHT = 168;
const VALUE_TOP = 10;
const VALUE_BOTTOM = 106;
const RATING_HEIGHT = 40;
const LABEL_HEIGHT = 18;

interface FieldHistoryChartProps {
  field: TemplateField;
  /** Oldest first. */
  entries: HistoryEntry[];
  today: string;
}

function convertLevelToY(level = 0): number {
  return VALUE_BOTTOM - level * (VALUE_BOTTOM - VALUE_TOP);
}

/** The value as a line, above a bar for each session's mean rating. Percentage x coordinates need no layout pass. */
export function FieldHistoryChart({ field, entries, today }: FieldHistoryChartProps) {
  const { t } = useTranslation('insights');
  const palette = usePalette();
  const preferences = useUnitPreferences();

  const levels = mapValuesToLevels(
    field,
    entries.map(({ value }) => value),
  );
  const ticks = [...levels]
    .filter((_tick, index) => index === 0 || index === levels.size - 1)
    .map(([value, level]) => ({ label: formatValue(field, value, preferences), y: convertLevelToY(level) }));
  const ratingTick = { label: t('history.ratingAxis'), y: CHART_HEIGHT - RATING_HEIGHT / 2 };
  const points = entries.map(({ session, value, feedback }, index) => ({
    key: session.id,
    x: `${((index + 0.5) / entries.length) * 100}%`,
    y: convertLevelToY(levels.get(value)),
    ratingY: CHART_HEIGHT - ((calculateMeanRating(feedback) ?? 0) / MAX_RATING) * RATING_HEIGHT,
  }));
  const endDates = new Set([...entries.slice(0, 1), ...entries.slice(-1)].map(({ date }) => date));

  return (
    <Panel role="img" accessible aria-label={t('history.chart', { label: field.label })}>
      <Row style={styles.chart}>
        <View style={styles.axis}>
          {[...ticks, ratingTick].map(({ label, y }) => (
            <AppText
              key={y}
              variant="caption"
              color="muted"
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.tickLabel, { top: y - LABEL_HEIGHT / 2 }]}
            >
              {label}
            </AppText>
          ))}
        </View>
        <Column fills>
          <Svg width="100%" height={CHART_HEIGHT}>
            {ticks.map(({ y }) => (
              <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={palette.line} />
            ))}
            {points.map(({ key, x, y, ratingY }, index) => {
              const next = points[index + 1];
              const bar = { x1: x, x2: x, y1: CHART_HEIGHT, strokeWidth: 6 };
              return (
                <G key={key}>
                  {next && <Line x1={x} y1={y} x2={next.x} y2={next.y} stroke={palette.accent} strokeWidth={2} />}
                  <Circle cx={x} cy={y} r={3.5} fill={palette.accent} />
                  <Line {...bar} y2={CHART_HEIGHT - RATING_HEIGHT} stroke={palette.well} />
                  <Line {...bar} y2={ratingY} stroke={palette.muted} />
                </G>
              );
            })}
          </Svg>
          <Row isSpread wraps>
            {[...endDates].map((date) => (
              <AppText key={date} variant="caption" color="muted">
                {formatDate(date, today)}
              </AppText>
            ))}
          </Row>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  axis: { width: 64, height: CHART_HEIGHT },
  tickLabel: { position: 'absolute', left: 0, right: 0 },
});
