import { foldText } from '@crossweight/core/search/foldText';
import type { Reader } from '../database';
import { listRecords, listRecordsByIds } from '../records';
import { summarizeParts, type PartSummary } from './partSummaries';

const MAX_SPARE_TIRE_SETS = 4;
const NO_LIMIT = -1;

// A part whose vehicle no longer exists is a spare.
const FILTER_CONDITIONS = {
  all: 'true',
  installed: 'vehicles.id IS NOT NULL',
  spares: 'vehicles.id IS NULL',
  tireSets: 'is_tire_set',
};
export type PartFilter = keyof typeof FILTER_CONDITIONS;
export const PART_FILTERS = Object.keys(FILTER_CONDITIONS) as PartFilter[];

export interface PartListPage {
  items: (PartSummary & { vehicleName: string | null })[];
  hasMore: boolean;
}

/** Installed parts by vehicle, then spares. Usage is derived for the first `limit` matches only. */
export async function searchParts(
  reader: Reader,
  searchText: string,
  filter: PartFilter,
  limit: number,
  today: string,
): Promise<PartListPage> {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  // SQLite folds only ASCII, so words are matched here: "ohlins" must find "Öhlins".
  const rows = await reader.queryRows<{ id: string; vehicleName: string | null; text: string }>(
    `SELECT parts.id, vehicles.name AS vehicleName,
       concat_ws(' ', parts.name, category, part_number, vendor_note, vehicles.name) AS text
     FROM parts LEFT JOIN vehicles ON vehicles.id = parts.vehicle_id WHERE ${FILTER_CONDITIONS[filter]}
     ORDER BY vehicles.name COLLATE NOCASE NULLS LAST, parts.name COLLATE NOCASE, parts.id LIMIT ?`,
    [words.length > 0 ? NO_LIMIT : limit + 1],
  );
  const matches = rows.filter(({ text }) => words.every((word) => foldText(text).includes(word)));
  const pageRows = matches.slice(0, limit);
  const parts = await listRecordsByIds(
    reader,
    'part',
    pageRows.map(({ id }) => id),
  );
  const summaries = new Map((await summarizeParts(reader, parts, today)).map((summary) => [summary.part.id, summary]));
  const items = pageRows.flatMap(({ id, vehicleName }) => {
    const summary = summaries.get(id);
    return summary ? [{ ...summary, vehicleName }] : [];
  });
  return { items, hasMore: matches.length > limit };
}

/** The tire sets of a vehicle, the spare sets that are new or ran most recently, and the set `selectedId`. */
export async function listTireSetChoices(
  reader: Reader,
  vehicleId: string,
  selectedId: string | null,
  today: string,
): Promise<PartSummary[]> {
  const tireSets = await listRecords(reader, 'part', {
    where: `is_tire_set AND (vehicle_id = ? OR id = ? OR id IN (
      SELECT id FROM parts AS spares WHERE vehicle_id IS NULL AND is_tire_set
      ORDER BY (SELECT max(date) FROM sessions WHERE tire_set_id = spares.id) DESC NULLS FIRST LIMIT ?
    ))`,
    parameters: [vehicleId, selectedId, MAX_SPARE_TIRE_SETS],
    orderBy: 'name COLLATE NOCASE',
  });
  return summarizeParts(reader, tireSets, today);
}
