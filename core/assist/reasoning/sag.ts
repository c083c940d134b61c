import { resolveValues } from '../../setups/calculated';
import type { TemplateId } from '../../templates/catalog';
import { findSagValues } from '../language/measurements';
import { AXLES, type Complaint } from '../symptoms';
import type { Sheet } from './sheet';

type RangeMm = [min: number, max: number];

interface SagRanges {
  front: RangeMm;
  rear: RangeMm;
  bikeOnlyRear: RangeMm;
}

/** Flat track builds vary too much for one range. */
const SAG_RANGES: Partial<Record<TemplateId, SagRanges>> = {
  road_race_bike: { front: [25, 40], rear: [22, 35], bikeOnlyRear: [3, 17] },
  motocross_bike: { front: [50, 80], rear: [95, 110], bikeOnlyRear: [25, 45] },
};

function compareWithRange(value: unknown, [min, max]: RangeMm): 'above' | 'below' | 'within' | 'blank' {
  if (typeof value !== 'number') return 'blank';
  if (value > max) return 'above';
  return value < min ? 'below' : 'within';
}

function describeSag(label: string, value: unknown, [min, max]: RangeMm): string {
  return `${label} is ${Math.round(Number(value))} mm; ${min} to ${max} mm is usual on a full-size bike.`;
}

/** Rider sag judges the preload. Once that is right, bike-only sag judges the spring. */
export function listSagFindings(sheet: Sheet, tokens: string[]): Complaint[] {
  const ranges = SAG_RANGES[sheet.templateId];
  if (!ranges) return [];
  const values = { ...resolveValues(sheet.template, sheet.values), ...findSagValues(tokens) };

  const findings = AXLES.flatMap((position): Complaint[] => {
    const sag = values[`rider_sag_${position}`];
    const comparison = compareWithRange(sag, ranges[position]);
    if (comparison === 'blank' || comparison === 'within') return [];
    const observation = describeSag(`With the rider, ${position} sag`, sag, ranges[position]);
    return [{ symptom: comparison === 'above' ? 'sagHigh' : 'sagLow', position, observation }];
  });

  const bikeOnly = compareWithRange(values.bike_only_sag_rear, ranges.bikeOnlyRear);
  const isPreloadWrong = findings.some(({ position }) => position === 'rear');
  if (isPreloadWrong || bikeOnly === 'blank' || bikeOnly === 'within') return findings;
  const observation = describeSag('Bike-only rear sag', values.bike_only_sag_rear, ranges.bikeOnlyRear);
  return [...findings, { symptom: bikeOnly === 'above' ? 'springStiff' : 'springSoft', position: 'rear', observation }];
}
