import Papa from 'papaparse';
import { TimingError } from '../failures';
import type { Grid, Row } from '../grid';
import {
  MAX_CELL_COUNT,
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_PREAMBLE_CELL_LENGTH,
  MAX_PREAMBLE_ROWS,
  MAX_ROW_COUNT,
} from '../limits';
import { hasTimingData } from '../reading';
import { readRunsFromGrid } from '../readRunsFromGrid';
import { readMarkerLaps } from '../shapes/markers';
import { findSampleLayout } from '../shapes/sampleLayout';
import { createLineSplitter } from './alignedText';
import { detectDelimiter } from './detectDelimiter';

const CHUNK_LENGTH = 64 * 1024;
const YIELD_INTERVAL_MS = 25;
/** After this many rows the parser checks for a logger export, whose samples it can thin out or skip. */
const PROBE_ROW_COUNT = 1_000;

export type ProgressListener = (fraction: number) => void;

function findChunkEnd(text: string, startIndex: number): number {
  const minEndIndex = startIndex + CHUNK_LENGTH;
  const lineLength = text.slice(minEndIndex, minEndIndex + CHUNK_LENGTH).search(/[\r\n]|$/);
  if (lineLength === CHUNK_LENGTH) throw new TimingError('binary_file');
  return Math.min(text.length, minEndIndex + lineLength);
}

function createChunkParser(delimiter: string | null): (chunk: string) => string[][] {
  if (delimiter === null) {
    const splitLine = createLineSplitter();
    return (chunk) => chunk.split('\n').map(splitLine);
  }
  const parseCsv = (csv: string) => Papa.parse<string[]>(csv, { delimiter, newline: '\n' });
  return (chunk) => {
    const { data, errors } = parseCsv(chunk);
    // An unbalanced quote would swallow the rows after it. Line by line, it affects only its own row.
    return errors.length === 0 ? data : chunk.split('\n').flatMap((line) => parseCsv(line).data);
  };
}

/** Keeps comments, and the samples on either side of a change of lap. */
function removeInnerSamples(records: string[][], lapColumn: number): string[][] {
  return records.filter((record, index) => {
    const lapText = record[lapColumn];
    return (
      lapText !== records[index - 1]?.[lapColumn] ||
      lapText !== records[index + 1]?.[lapColumn] ||
      record[0]?.startsWith('#')
    );
  });
}

function convertRecordToRow(record: string[], rowIndex: number): Row {
  const maxLength = rowIndex < MAX_PREAMBLE_ROWS ? MAX_PREAMBLE_CELL_LENGTH : MAX_CELL_LENGTH;
  return record.slice(0, MAX_COLUMN_COUNT).map((text) => ({
    text: text
      .normalize('NFKC')
      .replace(/[\s\0\u200b-\u200f]+/g, ' ')
      .trim()
      .slice(0, maxLength),
  }));
}

/** Parses delimited or space-aligned text in chunks, and yields to the event loop between them. */
export async function parseGrid(text: string, onProgress?: ProgressListener): Promise<Grid> {
  const parseChunk = createChunkParser(detectDelimiter(text.slice(0, CHUNK_LENGTH)));
  const rows: Row[] = [];
  let cellCount = 0;
  let isProbed = false;
  let sampleLapColumn: number | undefined;
  let lastYieldTime = Date.now();

  for (let startIndex = 0; startIndex < text.length;) {
    const endIndex = findChunkEnd(text, startIndex);
    const chunk = text.slice(startIndex, endIndex).replace(/[\r\n]{2,}|\r/g, '\n');
    const records = parseChunk(chunk).filter((record) => record.some(Boolean));
    for (const record of sampleLapColumn === undefined ? records : removeInnerSamples(records, sampleLapColumn)) {
      rows.push(convertRecordToRow(record, rows.length));
      cellCount += record.length;
    }
    if (rows.length > MAX_ROW_COUNT || cellCount > MAX_CELL_COUNT) throw new TimingError('too_many_rows');

    if (!isProbed && rows.length >= PROBE_ROW_COUNT) {
      if (readMarkerLaps(rows)) break;
      sampleLapColumn = findSampleLayout(rows)?.lapColumn;
      if (sampleLapColumn === undefined && !hasTimingData(readRunsFromGrid(rows))) break;
      isProbed = true;
    }
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress?.(endIndex / text.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    startIndex = endIndex;
  }
  return rows;
}
