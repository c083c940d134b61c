import { i18n } from '../../i18n/i18n';

const t = i18n.getFixedT(null, 'schedule');

const MINUTES_PER_UNIT = [
  ['weeks', 10_080],
  ['days', 1_440],
  ['hours', 60],
] as const;

/** Uses the largest unit that divides `minutes` exactly. */
export function describeReminder(minutes: number | null): string {
  if (minutes === null) return t('reminder.none');
  if (minutes === 0) return t('reminder.atStart');
  const [unit, unitMinutes] = MINUTES_PER_UNIT.find(([, size]) => minutes % size === 0) ?? (['minutes', 1] as const);
  return t(`reminder.${unit}`, { count: minutes / unitMinutes });
}
