import Papa from 'papaparse';
import type { SetupValue } from '../records/fields';
import type { Session } from '../records/session';
import type { Setup } from '../records/setup';
import type { Vehicle } from '../records/vehicle';
import type { Weekend } from '../records/weekend';
import { resolveValues } from '../setups/calculated';
import { diffSetups } from '../setups/diff';
import { getTemplate } from '../templates/templates';
import type { TemplateField } from '../templates/types';
import { getScale, type UnitPreferences } from '../units/preferences';
import { convertFromStored, getUnit, roundToDecimals } from '../units/units';
import { getSessionName } from '../weekends/sessionLabels';
import { listNotebookWeekends, type Notebook } from './notebook';

type CsvRow = Record<string, SetupValue | undefined>;

const BYTE_ORDER_MARK = '\uFEFF';
const VALUE_DECIMALS = 6;
const CONTEXT_COLUMNS = ['Vehicle', 'Class', 'Track', 'Date', 'Session'];
// Papa's default pattern misses a cell with a line break in it.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Excel needs the byte order mark to read UTF-8. */
function serializeCsv(leadingColumns: string[], rows: CsvRow[]): string {
  const columns = [...new Set([...leadingColumns, ...rows.flatMap(Object.keys)])];
  const cells = rows.map((row) => columns.map((column) => row[column]));
  return BYTE_ORDER_MARK + Papa.unparse([columns, ...cells], { escapeFormulae: FORMULA_PREFIX });
}

function buildContextCells(vehicle: Vehicle, weekend?: Weekend, session?: Session): CsvRow {
  return {
    Vehicle: vehicle.name,
    Class: getTemplate(vehicle.templateId).className,
    Track: weekend?.track,
    Date: session?.date ?? weekend?.startDate,
    Session: session && getSessionName(session),
  };
}

/** A number stays a plain number, so its unit goes into the column name. */
function buildValueCell(field: TemplateField, value: SetupValue | undefined, preferences: UnitPreferences) {
  if (field.type !== 'number') return [field.label, value];
  const { unit } = getScale(field, preferences);
  const { symbol } = getUnit(unit);
  const cell = typeof value === 'number' ? roundToDecimals(convertFromStored(value, unit), VALUE_DECIMALS) : value;
  return [symbol ? `${field.label} (${symbol})` : field.label, cell];
}

/** One row per setup and one column per field, in the racer's units. */
export function serializeSetupsCsv(notebook: Notebook, preferences: UnitPreferences): string {
  function buildRow(setup: Setup, vehicle: Vehicle, weekend?: Weekend, session?: Session): CsvRow {
    const template = getTemplate(vehicle.templateId);
    const filledFields = diffSetups(template, {}, resolveValues(template, { ...setup.values, ...session?.readings }));
    return {
      ...Object.fromEntries(filledFields.map(({ field, to }) => buildValueCell(field, to, preferences))),
      ...buildContextCells(vehicle, weekend, session),
      'Setup name': setup.name,
      'Setup note': setup.note,
    };
  }

  const baseRows = notebook.vehicle.flatMap((vehicle) =>
    notebook.setup
      .filter((setup) => setup.kind === 'base' && setup.vehicleId === vehicle.id)
      .map((setup) => buildRow(setup, vehicle)),
  );
  const sessionRows = listNotebookWeekends(notebook).flatMap(({ vehicle, weekend, entries }) =>
    entries.flatMap(({ session, setup }) => (setup ? [buildRow(setup, vehicle, weekend, session)] : [])),
  );
  return serializeCsv([...CONTEXT_COLUMNS, 'Setup name', 'Setup note'], [...baseRows, ...sessionRows]);
}

/** One row per lap. */
export function serializeLapsCsv(notebook: Notebook): string {
  const rows = listNotebookWeekends(notebook).flatMap(({ vehicle, weekend, entries }) =>
    entries.flatMap(({ session, laps }) => {
      const contextCells = buildContextCells(vehicle, weekend, session);
      return laps.map((lap) => ({
        ...contextCells,
        Lap: lap.lapNumber,
        'Time (s)': lap.timeMs / 1000,
        Source: lap.source,
      }));
    }),
  );
  return serializeCsv([...CONTEXT_COLUMNS, 'Lap', 'Time (s)', 'Source'], rows);
}
