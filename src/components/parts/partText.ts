import { formatDate } from '@crossweight/core/dates/calendarDates';
import type { LifeGauge } from '@crossweight/core/parts/life';
import type { Usage, UsageMeasure } from '@crossweight/core/parts/usage';
import type { PartWarning } from '../../db/parts/partSummaries';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';

const t = i18n.getFixedT(null, 'parts');
const amountFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export function formatAmount(amount: number): string {
  return amountFormat.format(amount);
}

function describeAmount(measure: UsageMeasure, amount: number): string {
  return t(`amount.${measure}`, { count: amount, amount: formatAmount(amount) });
}

/** "120 laps · 3 race days", without the measures that are zero. */
export function describeUsage(usage: Usage, measures: readonly UsageMeasure[]): string {
  const amounts = measures
    .filter((measure) => usage[measure] > 0)
    .map((measure) => describeAmount(measure, usage[measure]));
  return joinDetails(...amounts) || t('detail.noUsage');
}

export function describeGauge(gauge: LifeGauge, today: string): string {
  if (gauge.measure === 'date') {
    return t(gauge.status === 'expired' ? 'life.expiredOn' : 'life.expiresOn', {
      date: formatDate(gauge.expiryDate, today),
    });
  }
  return t('life.usedOfLimit', { used: formatAmount(gauge.used), limit: describeAmount(gauge.measure, gauge.limit) });
}

export function describeWarning({ part: { name }, gauge }: PartWarning): string {
  const isExpired = gauge.status === 'expired';
  if (gauge.measure !== 'date')
    return t(isExpired ? 'warning.wornOut' : 'warning.worn', { name, percent: gauge.percent });
  return isExpired ? t('warning.expired', { name }) : t('warning.expiring', { name, count: gauge.remainingDays });
}
