import { isSummaryRow, isWordText, parseLapNumber } from '../cells';
import { getText, type Row } from '../grid';
import { findRoleColumns } from '../headings';
import { calculateShare, groupItems, isPresent, listSteps, splitSegments } from '../sequences';
import { findCompetitorColumns, isDataRow, joinLabel, readCaption } from './columns';
import type { Table } from './splitTables';

export interface LapEntry {
  row: Row;
  /** `null` if the row's lap cell is missing or unreadable. */
  lapNumber: number | null;
}

/** The rows of one competitor's run, oldest first. */
export interface LapBlock {
  label: string;
  entries: LapEntry[];
}

interface OwnedEntry extends LapEntry {
  competitorKey: string;
  /** The last caption row above the entry, or `''`. */
  caption: string;
}

function listEntries(table: Table, lapColumn: number, keyColumn: number): OwnedEntry[] {
  const entries: OwnedEntry[] = [];
  let caption = '';
  let competitorKey = '';
  let isInSummary = false;
  for (const row of table.rows) {
    const lapText = getText(row, lapColumn);
    const lapNumber = parseLapNumber(lapText);
    if (!isDataRow(row, table)) {
      caption = (keyColumn < 0 && readCaption(row)) || caption;
      isInSummary = entries.length > 0 && isSummaryRow(row);
      continue;
    }
    // A doubted cell is a lap number that the scanner could not read, whatever it looks like.
    const isUnnumbered = lapNumber === null && !row[lapColumn]?.doubt;
    const isSummary =
      lapNumber === null && keyColumn !== 0 && isSummaryRow(row) && (isUnnumbered || !/^lap/i.test(lapText));
    isInSummary = lapNumber === null && entries.length > 0 && (isInSummary || isSummary);
    if (isSummary || isInSummary || (isUnnumbered && (lapText.length > 3 || isWordText(lapText)))) continue;
    // A sheet with merged cells names the competitor on the first row only.
    competitorKey = getText(row, keyColumn) || competitorKey;
    if (keyColumn < 0 || lapColumn < 0 || lapNumber !== null || getText(row, keyColumn)) {
      entries.push({ row, lapNumber, competitorKey, caption });
    }
  }
  return entries;
}

function calculateStepShare(entries: readonly LapEntry[], isExpected: (step: number) => boolean): number {
  return calculateShare(listSteps(entries.map((entry) => entry.lapNumber).filter(isPresent)), isExpected);
}

/** A caption starts a run unless the lap numbers continue across it, as they do across a note or a page break. */
function splitAtCaptions(entries: OwnedEntry[], direction: number): OwnedEntry[][] {
  return splitSegments(entries, (previous, current) => {
    const step = ((current.lapNumber ?? NaN) - (previous.lapNumber ?? NaN)) * direction;
    return previous.caption !== current.caption && !(step >= 1 && step <= 3);
  });
}

/** Lap numbers that start again belong to another session. Unique numbers are one run in another sort order. */
function splitAtRestarts(entries: OwnedEntry[]): OwnedEntry[][] {
  if (entries[0]?.caption || new Set(entries.map((entry) => entry.lapNumber)).size === entries.length) return [entries];
  return splitSegments(entries, (previous, { lapNumber }, index) => {
    if (lapNumber === null || lapNumber > 2 || lapNumber >= (previous.lapNumber ?? 0)) return false;
    return entries[index + 1]?.lapNumber === lapNumber + 1;
  });
}

/** Groups a table's rows by competitor and session. `lapColumn` is -1 if the rows are not numbered. */
export function listLapBlocks(table: Table, lapColumn: number): LapBlock[] {
  const { keyColumn, labelColumns } = findCompetitorColumns(table, lapColumn);
  const entries = listEntries(table, lapColumn, keyColumn);
  const sessionColumns = findRoleColumns(table.roles, 'session').filter((index) => {
    const valueCount = new Set(entries.map((entry) => getText(entry.row, index))).size;
    return valueCount > 1 && valueCount < entries.length;
  });
  const getGroupKey = ({ competitorKey, row }: OwnedEntry) =>
    [competitorKey.toLowerCase(), ...sessionColumns.map((index) => getText(row, index))].join('\n');

  const blocks = groupItems(entries, getGroupKey).flatMap((group) => {
    const isNewestFirst = calculateStepShare(group, (step) => step < 0) > 0.5;
    return splitAtCaptions(group, isNewestFirst ? -1 : 1).flatMap((block) =>
      splitAtRestarts(isNewestFirst ? block.reverse() : block),
    );
  });
  const title = blocks.some((block) => block[0]?.caption) ? readCaption(table.title) : '';
  return blocks.map((block) => {
    const texts = [...labelColumns, ...sessionColumns].map((index) =>
      [...new Set(block.map((entry) => getText(entry.row, index)))].filter(Boolean).join(' / '),
    );
    return { label: joinLabel(texts) || block[0]?.caption || title, entries: block };
  });
}
