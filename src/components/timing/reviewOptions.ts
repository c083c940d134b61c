import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { summarizeLaps } from '@crossweight/core/laps/statistics';
import type { Run, Standing, TimeColumn } from '@crossweight/core/timing/reading';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import type { ReviewOption } from './ReviewOptionList';

const SAMPLE_TIME_COUNT = 3;

export function describeStanding({ label, position, lapsRun, bestLapMs }: Standing, index: number): ReviewOption {
  return {
    title: label || i18n.t('timing:review.unnamedRun', { number: index + 1 }),
    subtitle: joinDetails(
      position !== null && i18n.t('timing:position', { position }),
      lapsRun !== null && i18n.t('timing:lapCount', { count: lapsRun }),
      bestLapMs !== null && i18n.t('timing:review.best', { time: formatLapTime(bestLapMs) }),
    ),
  };
}

export function describeRun({ label, laps }: Run, index: number): ReviewOption {
  return describeStanding(
    { label, position: null, lapsRun: laps.length, bestLapMs: summarizeLaps(laps).bestLapMs },
    index,
  );
}

export function describeTimeColumn({ heading, isDerived, runs }: TimeColumn, index: number): ReviewOption {
  const name = heading || i18n.t('timing:review.unnamedColumn', { number: index + 1 });
  const sampleLaps = runs[0]?.laps.slice(0, SAMPLE_TIME_COUNT) ?? [];
  return {
    title: isDerived ? i18n.t('timing:review.derivedColumn', { name }) : name,
    subtitle: joinDetails(...sampleLaps.map((lap) => formatLapTime(lap.timeMs))),
  };
}
