import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { calculateLapStatistics } from '@crossweight/core/laps/statistics';
import type { LapTime } from '@crossweight/core/records/lapSet';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { joinDetails } from '../../i18n/joinDetails';
import { usePalette } from '../../theme/themedStyles';
import { fontFamily, textSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { CHART_HEIGHT, layOutLapChart, type SeriesLayout } from './lapChartLayout';

const COMPARISON_DASHES = '6 4';
const LEGEND_SWATCH = { width: 26, height: 4 };

interface LapChartProps {
  laps: readonly LapTime[];
  label?: string;
  /** A second run, drawn dashed behind the first. */
  comparison?: { label: string; laps: readonly LapTime[] };
}

export function LapChart({ laps, label = '', comparison }: LapChartProps) {
  const { t } = useTranslation('timing');
  const palette = usePalette();
  const { width, measuredViewProps } = useMeasuredWidth();
  const layout = width > 0 ? layOutLapChart([laps, comparison?.laps ?? []], width) : null;
  const [series, comparisonSeries] = layout?.series ?? [];
  const labelProps = { fill: palette.muted, fontFamily: fontFamily.medium, fontSize: textSize.label };

  function describeRun(run?: LapChartProps['comparison']) {
    const statistics = run && calculateLapStatistics(run.laps);
    if (!statistics) return null;
    const { bestLap, lapCount } = statistics;
    return joinDetails(
      run.label,
      t('chart.summary', { count: lapCount, best: formatLapTime(bestLap.timeMs), lap: bestLap.lapNumber }),
    );
  }

  return (
    <Column>
      <View
        accessible
        role="img"
        aria-label={joinDetails(t('chart.label'), describeRun({ label, laps }), describeRun(comparison))}
        {...measuredViewProps}
        style={styles.chart}
      >
        {layout && (
          <Svg width={width} height={CHART_HEIGHT}>
            {layout.timeTicks.map(({ position, label: time }) => (
              <Fragment key={time}>
                <Line x1={layout.plotLeft} x2={width} y1={position} y2={position} stroke={palette.line} />
                <Text {...labelProps} x={0} y={position + 4}>
                  {time}
                </Text>
              </Fragment>
            ))}
            {layout.lapTicks.map(({ position, label: lapNumber }) => (
              <Text key={lapNumber} {...labelProps} x={position} y={CHART_HEIGHT - 4} textAnchor="middle">
                {lapNumber}
              </Text>
            ))}
            {series && !comparison && (
              <Line
                x1={layout.plotLeft}
                x2={width}
                y1={series.averageY}
                y2={series.averageY}
                stroke={palette.muted}
                strokeDasharray="4 4"
              />
            )}
            {comparisonSeries && <Series layout={comparisonSeries} isComparison />}
            {series && <Series layout={series} />}
          </Svg>
        )}
      </View>
      {comparison && (
        <Row gap="md" wraps>
          {laps.length > 0 && <LegendEntry label={label} />}
          {comparison.laps.length > 0 && <LegendEntry label={comparison.label} isComparison />}
        </Row>
      )}
    </Column>
  );
}

function useLineProps(isComparison = false) {
  const palette = usePalette();
  return isComparison ? { stroke: palette.muted, strokeDasharray: COMPARISON_DASHES } : { stroke: palette.accent };
}

function Series({ layout, isComparison }: { layout: SeriesLayout; isComparison?: boolean }) {
  const palette = usePalette();
  const lineProps = useLineProps(isComparison);
  return (
    <>
      <Path
        {...lineProps}
        d={layout.linePath}
        fill="none"
        strokeWidth={layout.isDense ? 1.25 : 2.5}
        strokeLinejoin="round"
      />
      <Path d={layout.dotPath} stroke={lineProps.stroke} strokeWidth={layout.isDense ? 3 : 7} strokeLinecap="round" />
      <Path d={layout.slowLapPath} fill={isComparison ? palette.muted : palette.warning} />
      <Circle
        cx={layout.bestPoint.x}
        cy={layout.bestPoint.y}
        r={isComparison ? 5.5 : 7}
        fill={isComparison ? palette.muted : palette.best}
      />
    </>
  );
}

function LegendEntry({ label, isComparison }: { label: string; isComparison?: boolean }) {
  const lineProps = useLineProps(isComparison);
  return (
    <Row style={styles.shrinks}>
      <View style={LEGEND_SWATCH}>
        <Svg {...LEGEND_SWATCH}>
          <Line {...lineProps} x1={0} x2={LEGEND_SWATCH.width} y1={2} y2={2} strokeWidth={3} />
        </Svg>
      </View>
      <AppText variant="caption" color="muted" style={styles.shrinks}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  shrinks: { flexShrink: 1 },
});
