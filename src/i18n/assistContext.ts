import type { AssistSubject } from '@crossweight/core/assist/buildContext';
import { assistContextSchema, type AssistContext } from '@crossweight/core/assist/context';
import type { AssistRequest } from '@crossweight/core/records/assistRequest';
import { CORNER_PHASES } from '@crossweight/core/records/feedback';
import type { SetupValues } from '@crossweight/core/records/fields';
import { describeChange } from '@crossweight/core/setups/describe';
import { diffSetups } from '@crossweight/core/setups/diff';
import { getFieldOrLegacy } from '@crossweight/core/setups/legacy';
import { deserializeValue } from '@crossweight/core/setups/serialize';
import { getTemplate } from '@crossweight/core/templates/templates';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { describeHandling } from './feedbackSummary';
import { i18n } from './i18n';
import { joinDetails } from './joinDetails';
import { describeConditions } from './raceDetails';

/** For example "Heat · Blue 360". */
export function describeSubject({ vehicle, setup, entries }: AssistSubject): string {
  const session = entries.at(-1)?.session;
  return joinDetails(session ? getSessionName(session) : setup.name, vehicle.name);
}

export function summarizeContext(context: AssistContext): string {
  const template = getTemplate(context.templateId);
  const readingCount = Object.keys(context.readings).length;
  return joinDetails(
    template.className,
    i18n.t('assist:context.valueCount', { count: Object.keys(context.values).length }),
    context.adjustments.length > 0 && i18n.t('assist:context.adjustmentCount', { count: context.adjustments.length }),
    readingCount > 0 && i18n.t('assist:context.readingCount', { count: readingCount }),
    describeHandling(template, context.feedback),
    describeConditions(template, context, context),
  );
}

/** Everything that is sent, as lines of text under each heading. */
export function listContextDetails(context: AssistContext): { title: string; lines: string[] }[] {
  const { feedback } = context;
  const template = getTemplate(context.templateId);
  const describeValues = (values: SetupValues) =>
    diffSetups(template, {}, values).map((change) => describeChange(change, context));
  const adjustments = context.adjustments.map(({ fieldKey, fromValue, toValue }) => {
    const field = getFieldOrLegacy(template, fieldKey);
    return describeChange(
      { field, from: deserializeValue(field, fromValue), to: deserializeValue(field, toValue) },
      context,
    );
  });
  const ratings = CORNER_PHASES.map((phase) => {
    const rating = feedback[`${phase}Rating`];
    return rating !== null && i18n.t('assist:context.rating', { phase: i18n.t(`session:phases.${phase}`), rating });
  });
  return [
    { title: i18n.t('assist:context.adjustments'), lines: adjustments },
    {
      title: i18n.t('assist:context.feedback'),
      lines: [describeHandling(template, feedback), joinDetails(...ratings), feedback.text],
    },
    { title: i18n.t('assist:context.conditions'), lines: [describeConditions(template, context, context)] },
    { title: i18n.t('assist:context.readings'), lines: describeValues(context.readings) },
    { title: i18n.t('assist:context.values'), lines: describeValues(context.values) },
  ].map(({ title, lines }) => ({ title, lines: lines.filter(Boolean) }));
}

/** What a stored request asked about. */
export function describeRequest({ prompt }: AssistRequest): string {
  const context = assistContextSchema.safeParse(prompt).data;
  if (!context) return '';
  const handling = describeHandling(getTemplate(context.templateId), context.feedback);
  return context.question || handling || context.feedback.text || i18n.t('assist:history.ratingsOnly');
}
