import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import type { Suggestion } from '@crossweight/core/records/assistRequest';
import type { CornerPhase } from '@crossweight/core/records/feedback';
import type { Lap } from '@crossweight/core/records/lapSet';
import type { AddedUsage, PastInstall, Rebuild } from '@crossweight/core/records/part';
import { RECORD_SCHEMAS } from '@crossweight/core/records/recordTypes';
import { getFieldOrLegacy } from '@crossweight/core/setups/legacy';
import { PARENT_RELATIONS } from '@crossweight/core/sync/relations';
import { formatIdentifier } from '@crossweight/core/templates/catalog';
import { getTemplate } from '@crossweight/core/templates/templates';
import type { ClassTemplate } from '@crossweight/core/templates/types';
import { getChipLabel, getTrackStateLabel } from '@crossweight/core/templates/vocabulary';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { formatTemperature } from '@crossweight/core/units/temperature';
import { roundToDecimals } from '@crossweight/core/units/units';
import dayjs from 'dayjs';
import type { DisplayedRecord } from '../../db/sync/versionReview';
import messages from '../../i18n/en/sync.json';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';

export interface FormattedField {
  field: string;
  label: string;
  /** Empty for a blank field. */
  text: string;
}

/** A field is displayed if it has a label, in the order of the labels. */
type DisplayedField = keyof typeof messages.fields;
type Formatter = (value: never, template: ClassTemplate, preferences: UnitPreferences) => string;

const USAGE_MEASURES = ['laps', 'hours', 'raceDays', 'heatCycles'] as const;

/** `date` is a calendar date on a session and an instant on an event. */
function formatDateOrInstant(value: string): string {
  return dayjs(value).format(value.includes('T') ? 'MMM D, YYYY h:mm A' : 'MMM D, YYYY');
}

function formatUsage(usage: AddedUsage): string {
  const amounts = USAGE_MEASURES.map(
    (measure) => usage[measure] > 0 && i18n.t(`sync:usage.${measure}`, { count: roundToDecimals(usage[measure], 2) }),
  );
  return joinDetails(formatDateOrInstant(usage.date), ...amounts, usage.note);
}

function defineListFormatter<Item>(formatItem: (item: Item) => string): Formatter {
  return (items: Item[]) => items.map(formatItem).join('\n');
}

function defineChipFormatter(phase: CornerPhase): Formatter {
  return (chipIds: string[], template) => chipIds.map((chipId) => getChipLabel(template, phase, chipId)).join(', ');
}

/** The other fields are plain text or counts. */
const FORMATTERS: Partial<Record<DisplayedField, Formatter>> = {
  templateId: (templateId: string) => getTemplate(templateId).className,
  type: formatIdentifier,
  status: formatIdentifier,
  units: formatIdentifier,
  date: formatDateOrInstant,
  startDate: formatDateOrInstant,
  endDate: formatDateOrInstant,
  installDate: formatDateOrInstant,
  expiryDate: formatDateOrInstant,
  archivedAt: formatDateOrInstant,
  pinnedFields: (keys: string[], template) => keys.map((key) => getFieldOrLegacy(template, key).label).join(', '),
  trackState: (trackState: string, template) => getTrackStateLabel(template, trackState),
  airTempC: (celsius: number, _template, preferences) => formatTemperature(celsius, preferences),
  trackTempC: (celsius: number, _template, preferences) => formatTemperature(celsius, preferences),
  bestLapMs: (timeMs: number) => formatLapTime(timeMs),
  entry: defineChipFormatter('entry'),
  middle: defineChipFormatter('middle'),
  exit: defineChipFormatter('exit'),
  laps: defineListFormatter((lap: Lap) => `${lap.lapNumber}\t${formatLapTime(lap.timeMs)}`),
  prompt: (prompt: { question?: unknown }) => String(prompt.question ?? ''),
  suggestions: defineListFormatter((suggestion: Suggestion) => suggestion.change),
  isTireSet: (isTireSet: boolean) => (isTireSet ? i18n.t('sync:yes') : ''),
  pastInstalls: defineListFormatter((install: PastInstall) => formatDateOrInstant(install.end.date)),
  rebuilds: defineListFormatter((rebuild: Rebuild) => joinDetails(formatDateOrInstant(rebuild.date), rebuild.note)),
  addedUsage: defineListFormatter(formatUsage),
};

/** Formats the record's fields, except its parents and its sheet values. */
export function formatRecordFields(
  { type, data, context }: DisplayedRecord,
  preferences: UnitPreferences,
): FormattedField[] {
  const template = getTemplate(context.templateId);
  return (Object.keys(messages.fields) as DisplayedField[])
    .filter(
      (field) =>
        field in RECORD_SCHEMAS[type].shape && !PARENT_RELATIONS[type].some((relation) => relation.field === field),
    )
    .map((field) => {
      const value = data[field] ?? null;
      const formatter: Formatter = FORMATTERS[field] ?? String;
      return {
        field,
        label: i18n.t(`sync:fields.${field}`),
        text: value === null ? '' : formatter(value as never, template, preferences),
      };
    });
}
