export const USAGE_MEASURES = ['laps', 'hours', 'raceDays', 'heatCycles'] as const;
export type UsageMeasure = (typeof USAGE_MEASURES)[number];
export type Usage = Record<UsageMeasure, number>;

export const MS_PER_HOUR = 3_600_000;

export const STARTING_FIELDS = {
  laps: 'usedLaps',
  hours: 'usedHours',
  raceDays: 'usedRaceDays',
  heatCycles: 'usedHeatCycles',
} as const;

export const LIMIT_FIELDS = {
  laps: 'lifeLaps',
  hours: 'lifeHours',
  raceDays: 'lifeRaceDays',
  heatCycles: 'lifeHeatCycles',
} as const;

export function buildUsage(getAmount: (measure: UsageMeasure) => number): Usage {
  return {
    laps: getAmount('laps'),
    hours: getAmount('hours'),
    raceDays: getAmount('raceDays'),
    heatCycles: getAmount('heatCycles'),
  };
}

export function sumUsage(usages: readonly Usage[]): Usage {
  return buildUsage((measure) => usages.reduce((sum, usage) => sum + usage[measure], 0));
}

export function hasUsage(usage: Usage): boolean {
  return USAGE_MEASURES.some((measure) => usage[measure] > 0);
}
