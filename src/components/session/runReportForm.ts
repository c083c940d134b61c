import { feedbackSchema } from '@crossweight/core/records/feedback';
import { sessionSchema } from '@crossweight/core/records/session';
import { formatRange } from '@crossweight/core/units/format';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { clampToRange, isInRange } from '@crossweight/core/units/range';
import { AMBIENT_TEMPERATURE, formatTemperatureInput, parseTemperature } from '@crossweight/core/units/temperature';
import { EMPTY_FEEDBACK } from '@crossweight/core/weekends/feedback';
import type { TimelineEntry } from '@crossweight/core/weekends/timeline';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../i18n/i18n';

const optionalNumberText = z.string().transform((text) => (text.trim() === '' ? null : Number(text)));

function defineTemperatureText(preferences: UnitPreferences) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : (parseTemperature(text, preferences) ?? NaN)))
    .refine(
      (celsius) => celsius === null || isInRange(AMBIENT_TEMPERATURE, celsius),
      i18n.t('session:feedback.temperatureRange', formatRange(AMBIENT_TEMPERATURE, preferences)),
    )
    .transform((celsius) => celsius && clampToRange(AMBIENT_TEMPERATURE, celsius));
}

/** The Feedback tab edits the feedback record and the session's conditions and result. */
export function defineRunReportSchema(preferences: UnitPreferences) {
  const { conditions, trackState, tireSetId, startPosition, finishPosition, lapsRun } = sessionSchema.shape;
  return feedbackSchema.omit({ sessionId: true }).extend({
    conditions,
    trackState,
    tireSetId,
    airTempC: defineTemperatureText(preferences),
    trackTempC: defineTemperatureText(preferences),
    startPosition: optionalNumberText.pipe(startPosition.unwrap()),
    finishPosition: optionalNumberText.pipe(finishPosition.unwrap()),
    lapsRun: optionalNumberText.pipe(lapsRun.unwrap()),
  });
}

type RunReportSchema = ReturnType<typeof defineRunReportSchema>;
export type RunReportControl = Control<z.input<RunReportSchema>, unknown, z.output<RunReportSchema>>;

export function buildRunReportValues(
  { session, feedback }: TimelineEntry,
  preferences: UnitPreferences,
): z.input<RunReportSchema> {
  const { entry, middle, exit, entryRating, middleRating, exitRating, text } = feedback ?? EMPTY_FEEDBACK;
  return {
    entry,
    middle,
    exit,
    entryRating,
    middleRating,
    exitRating,
    text,
    conditions: session.conditions,
    trackState: session.trackState,
    tireSetId: session.tireSetId,
    airTempC: formatTemperatureInput(session.airTempC, preferences),
    trackTempC: formatTemperatureInput(session.trackTempC, preferences),
    startPosition: String(session.startPosition ?? ''),
    finishPosition: String(session.finishPosition ?? ''),
    lapsRun: String(session.lapsRun ?? ''),
  };
}
