import type { SetupValues } from '../records/fields';
import { isCalculatedField, resolveValues } from '../setups/calculated';
import { listLegacyFields } from '../setups/legacy';
import { defineGroup, defineSection } from '../templates/sections';
import type { ClassTemplate, FieldGroup, FieldSection, TemplateField } from '../templates/types';
import { formatValueParts, getUnitSymbol } from '../units/format';
import type { UnitPreferences } from '../units/preferences';
import { buildPrintDocument, html, type Html } from './html';

const STYLES = `
  body { font-size: 7pt; line-height: 1.15; }
  header { display: flex; gap: 12pt; justify-content: space-between; align-items: baseline; }
  h1 { margin: 0; font-size: 15pt; }
  header p { margin: 0; font-size: 9pt; text-align: right; }
  h2 { margin: 0; padding: 5pt 0 1.5pt; border-bottom: 1.2pt solid #111; font-size: 8pt; letter-spacing: 0.5pt; text-transform: uppercase; break-after: avoid; }
  main { columns: 3; column-gap: 12pt; }
  .row { display: flex; gap: 4pt; align-items: center; min-height: 13pt; border-bottom: 0.5pt solid #999; break-inside: avoid; }
  .row > .label { flex: 0 0 50%; }
  .row.grid > .label { flex-basis: 31%; }
  .cells { flex: 1; display: grid; grid-template-columns: 1fr 1fr; }
  .cell { display: flex; gap: 3pt; align-items: center; min-height: 12.5pt; padding: 0 2pt; border-left: 0.5pt solid #ccc; }
  .cell:nth-child(n + 3) { border-top: 0.5pt solid #ccc; }
  b { flex: 1; font-size: 8pt; text-align: right; }
  small { color: #555; font-size: 6pt; white-space: nowrap; }
  .event { display: flex; gap: 12pt; margin-top: 4pt; }
  .event .row { flex: 1; min-height: 16pt; }
  .note { min-height: 24pt; margin: 3pt 0 0; font-size: 8.5pt; white-space: pre-wrap; }
`;

export interface SheetDocument {
  template: ClassTemplate;
  values: SetupValues;
  preferences: UnitPreferences;
  title: string;
  subtitle: string;
  note: string;
  labels: {
    legacyFields: string;
    notes: string;
    /** Lines to fill in by hand, such as the track and the date. */
    handwritten: string[];
  };
}

function renderValue(field: TemplateField, { values, preferences }: SheetDocument): Html {
  const value = values[field.key];
  const { text, unit } =
    value === undefined
      ? { text: '', unit: getUnitSymbol(field, preferences) }
      : formatValueParts(field, value, preferences);
  return html`<b>${text}</b><small>${unit}</small>`;
}

function renderSection(group: FieldGroup, section: FieldSection, sheet: SheetDocument): Html {
  const fields = group.fields.filter((field) => section.fieldKeys.includes(field.key));
  const isGrid = section.layout === 'corners' || section.layout === 'pair';
  const gridFields = fields.filter((field) => isGrid && !isCalculatedField(field));
  const cells = gridFields.map(
    (field) => html`<div class="cell"><small>${field.shortLabel}</small>${renderValue(field, sheet)}</div>`,
  );
  const grid = html`<div class="row grid">
    <span class="label">${section.label}</span>
    <div class="cells">${cells}</div>
  </div>`;
  const rows = fields
    .filter((field) => !gridFields.includes(field))
    .map((field) => html`<div class="row"><span class="label">${field.label}</span>${renderValue(field, sheet)}</div>`);
  return html`${isGrid && grid}${rows}`;
}

/** Every field of the class in three columns. Blank fields keep their place, to be filled in by hand. */
export function buildSheetDocument(input: SheetDocument): string {
  const { template, values, title, subtitle, note, labels } = input;
  const sheet = { ...input, values: resolveValues(template, values) };
  const legacyGroup = defineGroup(labels.legacyFields, [
    defineSection(labels.legacyFields, listLegacyFields(template, values)),
  ]);
  const groups = [...template.groups, legacyGroup]
    .filter((group) => group.fields.length > 0)
    .map(
      (group) =>
        html`<h2>${group.label}</h2>
          ${group.sections.map((section) => renderSection(group, section, sheet))}`,
    );
  const body = html`
    <header>
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </header>
    <div class="event">${labels.handwritten.map((label) => html`<div class="row">${label}</div>`)}</div>
    <main>${groups}</main>
    <h2>${labels.notes}</h2>
    <p class="note">${note}</p>
  `;
  return buildPrintDocument({ title, styles: STYLES, body });
}
