import { countDaysBetween } from '@crossweight/core/dates/calendarDates';
import { recordIdSchema } from '@crossweight/core/records/fields';
import { weekendSchema } from '@crossweight/core/records/weekend';
import { MAX_WEEKEND_DAYS } from '@crossweight/core/weekends/sessionDates';
import { z } from 'zod';
import type { WeekendFormData } from '../../db/weekends/weekendFormData';
import { i18n } from '../../i18n/i18n';
import type { WeekendPrefill } from '../../navigation/routes/weekends';
import { trackNameSchema } from './TrackField';

export const weekendFormSchema = weekendSchema
  .pick({ startDate: true, endDate: true, weatherNotes: true })
  .extend({
    track: trackNameSchema,
    vehicleIds: z.array(recordIdSchema).min(1, i18n.t('weekends:form.pickVehicle')),
    /** By vehicle id. `null` is "as last raced". */
    baseSetupIds: z.record(recordIdSchema, recordIdSchema.nullable()),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: i18n.t('weekends:form.endBeforeStart'),
  })
  .refine(({ startDate, endDate }) => !startDate || countDaysBetween(startDate, endDate) < MAX_WEEKEND_DAYS, {
    path: ['endDate'],
    error: i18n.t('weekends:form.tooLong', { count: MAX_WEEKEND_DAYS }),
  });

export function buildWeekendFormValues(
  { weekend, vehicles }: WeekendFormData,
  prefill: WeekendPrefill,
  today: string,
): z.input<typeof weekendFormSchema> {
  if (weekend) {
    const { track, startDate, endDate, weatherNotes, vehicleId, baseSetupId } = weekend;
    return {
      track,
      startDate,
      endDate,
      weatherNotes,
      vehicleIds: [vehicleId],
      baseSetupIds: { [vehicleId]: baseSetupId },
    };
  }
  const { track = '', startDate = today } = prefill;
  return {
    track,
    startDate,
    endDate: startDate,
    weatherNotes: '',
    vehicleIds: vehicles.map(({ id }) => id).filter((id) => vehicles.length === 1 || id === prefill.vehicleId),
    baseSetupIds: Object.fromEntries(
      vehicles.map(({ id, baseSetups, lastSessionDate }) => [id, lastSessionDate ? null : (baseSetups[0]?.id ?? null)]),
    ),
  };
}
