import type { SetupValues } from '../records/fields';
import { isCalculatedField, resolveValues } from '../setups/calculated';
import { listLegacyFields } from '../setups/legacy';
import { defineGroup, defineSection } from '../templates/sections';
import type { ClassTemplate, FieldGroup, FieldSection, TemplateField } from '../templates/types';
import { formatValueParts, getUnitSymbol } from '../units/format';
import type { UnitPreferences } from '../units/preferences';
import { buildPrintDocument, html, type Html } from './html';

/** What a Letter or A4 page leaves for the columns, with room for wrapped text and the notes. */
const COLUMN_HEIGHT_POINTS = 570;
const MAX_ROWS_IN_TWO_COLUMNS = 84;
const MAX_ROW_HEIGHT_POINTS = 22;

const STYLES = `
  body { font-size: 8pt; line-height: 1.1; }
  header { display: flex; gap: 12pt; justify-content: space-between; align-items: baseline; }
  header p { margin: 0; font-size: 9pt; text-align: right; }
  h1 { margin: 0; font-size: 16pt; }
  h2 { margin: 0; padding: 7pt 0 2pt; border-bottom: 1.2pt solid #111; font-size: 8.5pt; text-transform: uppercase; }
  .columns { display: flex; gap: 12pt; }
  .columns > * { flex: 1; min-width: 0; }
  .row, .cell { display: flex; gap: 2pt; align-items: center; min-height: var(--row-height, 22pt); }
  .row { border-bottom: 0.5pt solid #999; font-size: 7.5pt; break-inside: avoid; }
  .label { flex: 0 0 50%; }
  .grid > .label { flex-basis: 30%; }
  .cells { flex: 1; display: grid; grid-template-columns: 1fr 1fr; }
  .cell { padding: 0 2pt; border-left: 0.5pt solid #ccc; }
  .cell:nth-child(n + 3) { border-top: 0.5pt solid #ccc; }
  b { flex: 1; font-size: 8pt; text-align: right; }
  small { color: #555; font-size: 6pt; white-space: nowrap; }
  .note { margin: 3pt 0 0; font-size: 9pt; white-space: pre-wrap; }
`;

interface PrintBlock {
  content: Html;
  rowCount: number;
}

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

function renderSection(group: FieldGroup, section: FieldSection, sheet: SheetDocument): PrintBlock {
  const fields = group.fields.filter((field) => section.fieldKeys.includes(field.key));
  const isFirst = section === group.sections[0];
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
  return {
    content: html`${isFirst && html`<h2>${group.label}</h2>`}${isGrid && grid}${rows}`,
    rowCount: Number(isFirst) + cells.length / 2 + rows.length,
  };
}

/** Splits `blocks` into columns of equal height, and sizes the rows to fill the page. */
function renderColumns(blocks: PrintBlock[]): Html {
  const totalRowCount = blocks.reduce((rowCount, block) => rowCount + block.rowCount, 0);
  const columns = Array.from({ length: totalRowCount > MAX_ROWS_IN_TWO_COLUMNS ? 3 : 2 }, (): Html[] => []);
  const rowsPerColumn = totalRowCount / columns.length;
  let rowOffset = 0;
  for (const { content, rowCount } of blocks) {
    columns[Math.floor((rowOffset + rowCount / 2) / rowsPerColumn)]?.push(content);
    rowOffset += rowCount;
  }
  const rowHeight = Math.min(MAX_ROW_HEIGHT_POINTS, Math.floor(COLUMN_HEIGHT_POINTS / rowsPerColumn));
  return html`<main class="columns" style="--row-height: ${rowHeight}pt">
    ${columns.map((column) => html`<div>${column}</div>`)}
  </main>`;
}

/** Every field of the class on one page. Blank fields keep their row, to be filled in by hand. */
export function buildSheetDocument(input: SheetDocument): string {
  const { template, values, title, subtitle, note, labels } = input;
  const sheet = { ...input, values: resolveValues(template, values) };
  const legacyGroup = defineGroup(labels.legacyFields, [
    defineSection(labels.legacyFields, listLegacyFields(template, values)),
  ]);
  const blocks = [...template.groups, legacyGroup]
    .filter((group) => group.fields.length > 0)
    .flatMap((group) => group.sections.map((section) => renderSection(group, section, sheet)));
  const body = html`
    <header>
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </header>
    <div class="columns">${labels.handwritten.map((label) => html`<div class="row">${label}</div>`)}</div>
    ${renderColumns(blocks)}
    <h2>${labels.notes}</h2>
    <p class="note">${note}</p>
  `;
  return buildPrintDocument({ title, styles: STYLES, body });
}
