import { buildSheetDocument } from '@crossweight/core/printing/sheetDocument';
import type { Setup } from '@crossweight/core/records/setup';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import { getTemplate } from '@crossweight/core/templates/templates';
import { printHtml } from '../../device/printing';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { useUnitPreferencesStore } from '../../stores/unitPreferencesStore';

/** Prints the sheet of `vehicle`, filled in from `setup`, or blank without one. */
export function printSheet(
  vehicle: Pick<Vehicle, 'name' | 'templateId'>,
  setup?: Pick<Setup, 'name' | 'values' | 'note'>,
): Promise<void> {
  const t = i18n.getFixedT(null, 'sheets');
  const template = getTemplate(vehicle.templateId);
  return printHtml(
    buildSheetDocument({
      template,
      values: setup?.values ?? {},
      preferences: useUnitPreferencesStore.getState(),
      title: setup?.name ?? t('editor.title'),
      subtitle: joinDetails(vehicle.name, template.className),
      note: setup?.note ?? '',
      labels: {
        legacyFields: t('views.legacy'),
        notes: t('print.notes'),
        handwritten: setup ? [] : [t('print.track'), t('print.date'), t('print.session'), t('print.conditions')],
      },
    }),
  );
}
