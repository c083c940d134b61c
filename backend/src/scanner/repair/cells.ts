import type { Cell } from '@crossweight/core/timing/grid';
import { hasDigit } from '../layout/words';
import type { Recognition } from '../recognition/decodeText';
import { repairHeading, repairSpelling } from './spelling';
import { applyTimeFormat, type TimeFormat } from './timeFormat';

/** A first reading below this confidence is repeated with other crops. */
const MIN_SINGLE_CONFIDENCE = 0.985;
/** The mean over all readings, in which a dissenting reading counts as 0. */
const MIN_VOTE_CONFIDENCE = 0.9;
const MIN_NUMBER_CONFIDENCE = 0.9;
const MIN_HEADING_CONFIDENCE = 0.9;
const VOTE_WEIGHTS = { conforming: 1, repaired: 0.8, irregular: 0.2 };

export function isUncertainTime(reading: Recognition, format: TimeFormat): boolean {
  return reading.confidence < MIN_SINGLE_CONFIDENCE || applyTimeFormat(reading.text, format).status !== 'conforming';
}

/** Takes a vote among several readings of one cell of a time column. */
export function createTimeCell(readings: readonly Recognition[], format: TimeFormat): Cell {
  const votes = readings.map(({ text, confidence }) => {
    const formatted = applyTimeFormat(text, format);
    return {
      ...formatted,
      confidence,
      digits: formatted.text.replace(/\D/g, ''),
      weight: confidence * VOTE_WEIGHTS[formatted.status],
    };
  });
  const sumVotes = (digits: string, field: 'weight' | 'confidence') =>
    votes.reduce((sum, vote) => (vote.digits === digits ? sum + vote[field] : sum), 0);
  const [winner] = votes.toSorted(
    (first, second) =>
      sumVotes(second.digits, 'weight') - sumVotes(first.digits, 'weight') ||
      VOTE_WEIGHTS[second.status] - VOTE_WEIGHTS[first.status],
  );
  if (!winner) return { text: '' };
  const { text, status, digits } = winner;
  if (sumVotes(digits, 'confidence') / votes.length < MIN_VOTE_CONFIDENCE) return { text, doubt: 'low_confidence' };
  if (status === 'conforming' || digits === '') return { text };
  return { text, doubt: status === 'repaired' ? 'repaired' : 'low_confidence' };
}

export function createTextCell(reading: Recognition | undefined): Cell {
  if (!reading) return { text: '' };
  const text = repairSpelling(reading.text);
  const isNumber = hasDigit(reading) || text.length <= 2;
  return isNumber && reading.confidence < MIN_NUMBER_CONFIDENCE ? { text, doubt: 'low_confidence' } : { text };
}

export function createHeadingCell(reading: Recognition | undefined): Cell {
  const cell = createTextCell(reading);
  return reading && reading.confidence < MIN_HEADING_CONFIDENCE ? { ...cell, text: repairHeading(cell.text) } : cell;
}
