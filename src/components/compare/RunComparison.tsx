import { CORNER_PHASES } from '@crossweight/core/records/feedback';
import type { ClassTemplate } from '@crossweight/core/templates/types';
import { formatTemperature } from '@crossweight/core/units/temperature';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SetupRun } from '../../db/insights/setupContext';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { describeHandling } from '../../i18n/feedbackSummary';
import { joinDetails } from '../../i18n/joinDetails';
import { describeTrackState } from '../../i18n/raceDetails';
import type { PaletteColor } from '../../theme/palettes';
import { LapChart } from '../charts/LapChart';
import { AppText } from '../common/AppText';
import { LabeledPanel } from '../common/LabeledPanel';
import { BLANK_VALUE, Metric, MetricRow } from '../common/Metric';
import { Column, Row } from '../common/Stack';
import type { ComparisonSide } from './comparisonSide';

interface SidePair {
  left: ComparisonSide;
  right: ComparisonSide;
}

function getRatingColor(from?: number | null, to?: number | null): PaletteColor {
  if (!from || !to || from === to) return 'text';
  return to > from ? 'positive' : 'negative';
}

export function RatingComparison({ left, right }: SidePair) {
  const { t } = useTranslation(['insights', 'session']);
  const ratings = CORNER_PHASES.map((phase) => ({
    phase,
    from: left.run?.feedback?.[`${phase}Rating`],
    to: right.run?.feedback?.[`${phase}Rating`],
  }));
  if (!ratings.some(({ from, to }) => from ?? to)) return null;
  return (
    <LabeledPanel label={t('compare.rating')}>
      <MetricRow>
        {ratings.map(({ phase, from, to }) => (
          <Metric
            key={phase}
            label={t(`session:phases.${phase}`)}
            value={(from ?? to) ? `${from ?? BLANK_VALUE} → ${to ?? BLANK_VALUE}` : null}
            color={getRatingColor(from, to)}
          />
        ))}
      </MetricRow>
    </LabeledPanel>
  );
}

export function LapComparison({ left, right }: SidePair) {
  const { t } = useTranslation('insights');
  const [series, comparison] = [right, left]
    .map(({ name, details, run }) => ({
      label: joinDetails(name, left.name === right.name && details),
      laps: run?.laps ?? [],
    }))
    .filter(({ laps }) => laps.length > 0);
  if (!series) return null;
  return (
    <LabeledPanel label={t('compare.laps')}>
      <LapChart {...series} comparison={comparison} />
    </LabeledPanel>
  );
}

export function ConditionComparison({ left, right, template }: SidePair & { template: ClassTemplate }) {
  const { t } = useTranslation('insights', { keyPrefix: 'compare.conditions' });
  const preferences = useUnitPreferences();
  if (!left.run && !right.run) return null;

  const describeTemperature = (celsius: number | null) =>
    celsius === null ? '' : formatTemperature(celsius, preferences);

  function renderRow(label: string, describeRun: (run: SetupRun) => string) {
    const texts = [left, right].map(({ run }) => (run ? describeRun(run) : ''));
    if (texts.every((text) => text === '')) return null;
    return (
      <Column gap="none" role="group" aria-label={label}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <Row gap="md">
          {texts.map((text, index) => (
            <AppText key={index} style={styles.cell}>
              {text || BLANK_VALUE}
            </AppText>
          ))}
        </Row>
      </Column>
    );
  }

  return (
    <LabeledPanel label={t('title')}>
      {renderRow(t('track'), ({ weekend }) => weekend.track)}
      {renderRow(t('trackState'), ({ session }) => describeTrackState(template, session))}
      {renderRow(t('airTemperature'), ({ session }) => describeTemperature(session.airTempC))}
      {renderRow(t('trackTemperature'), ({ session }) => describeTemperature(session.trackTempC))}
      {renderRow(t('notes'), ({ session }) => session.conditions)}
      {renderRow(t('handling'), ({ feedback }) => joinDetails(describeHandling(template, feedback), feedback?.text))}
    </LabeledPanel>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignSelf: 'flex-start' },
});
