import { addDays } from '@crossweight/core/dates/calendarDates';
import {
  deriveFeedbackId,
  deriveFrozenSetupId,
  deriveLapSetId,
  deriveSessionSetupId,
} from '@crossweight/core/records/derivedIds';
import { CORNER_PHASES } from '@crossweight/core/records/feedback';
import type { SetupValues } from '@crossweight/core/records/fields';
import type { Lap } from '@crossweight/core/records/lapSet';
import { stepNumber } from '@crossweight/core/units/step';
import { EMPTY_FEEDBACK, type FeedbackContent } from '@crossweight/core/weekends/feedback';
import type { RecordToSave } from '../../src/db/database';
import type { SeededRandom } from '../seededRandom';
import { type DemoVehicle, getNumberField, IMPERIAL } from './demoVehicle';

export const LAPS_PER_SESSION = 20;
const CAUTION_LAP_PROBABILITY = 0.03;
const DRIVER_COMMENTS = [
  '',
  '',
  'Better on the long run.',
  'Had to wait on the throttle.',
  'Came in after three laps.',
];
const WEATHER_NOTES = ['Warm and dry', 'Overcast, breezy', 'Humid, rain the night before', ''];

function adjustValues(vehicle: DemoVehicle, values: SetupValues, random: SeededRandom): SetupValues {
  const adjustedValues = { ...values };
  for (let remaining = random.drawInteger(1, 3); remaining > 0; remaining--) {
    const key = random.drawItem(vehicle.tuningKeys);
    const stepCount = random.drawItem([-2, -1, 1, 2]);
    adjustedValues[key] = stepNumber(getNumberField(vehicle.template, key), Number(values[key]), stepCount, IMPERIAL);
  }
  return adjustedValues;
}

function generateFeedback(vehicle: DemoVehicle, random: SeededRandom): FeedbackContent {
  const feedback = { ...EMPTY_FEEDBACK, text: random.drawItem(DRIVER_COMMENTS) };
  for (const phase of CORNER_PHASES) {
    const chipId = random.drawFloat() < 0.5 ? 'good' : random.drawItem(vehicle.template.handlingChips[phase]).id;
    feedback[phase] = [chipId];
    feedback[`${phase}Rating`] = chipId === 'good' ? random.drawInteger(4, 5) : random.drawInteger(1, 3);
  }
  return feedback;
}

function generateLaps(trackLapMs: number, random: SeededRandom): Lap[] {
  const paceMs = trackLapMs * random.drawFloat(1, 1.04);
  return Array.from({ length: LAPS_PER_SESSION }, (_, index) => {
    const coldTireFactor = 1 + 0.04 / (index + 1) ** 2;
    const trafficFactor = random.drawFloat() < CAUTION_LAP_PROBABILITY ? 1.9 : random.drawFloat(1, 1.02);
    return { lapNumber: index + 1, timeMs: Math.round(paceMs * coldTireFactor * trafficFactor), source: 'csv' };
  });
}

interface WeekendOptions {
  startDate: string;
  /** The weekend is running, and its last session has yet to run. */
  isRunning: boolean;
  tireSetId: string | null;
}

export function generateWeekendRecords(
  vehicle: DemoVehicle,
  { startDate, isRunning, tireSetId }: WeekendOptions,
  random: SeededRandom,
): RecordToSave[] {
  const weekendId = random.drawId();
  const track = random.drawItem(vehicle.tracks);
  const setup = {
    vehicleId: vehicle.id,
    kind: 'session',
    templateVersion: vehicle.template.version,
    updatedAt: `${startDate}T18:00:00.000Z`,
  } as const;
  let values = vehicle.storedBaseValues;

  const records: RecordToSave[] = [
    {
      type: 'weekend',
      id: weekendId,
      data: {
        vehicleId: vehicle.id,
        track: track.name,
        startDate,
        endDate: addDays(startDate, vehicle.dayCount - 1),
        baseSetupId: vehicle.baseSetupId,
        weatherNotes: random.drawItem(WEATHER_NOTES),
        reviewNote: isRunning ? '' : random.drawItem(vehicle.reviewNotes),
        status: isRunning ? 'active' : 'completed',
      },
    },
    {
      type: 'setup',
      id: deriveFrozenSetupId(weekendId),
      data: { ...setup, weekendId, name: vehicle.baseSetupName, values },
    },
  ];

  vehicle.program.forEach(([label, trackState], index) => {
    const sessionId = random.drawId();
    const setupId = deriveSessionSetupId(sessionId);
    const type = vehicle.template.sessionLabels.find((candidate) => candidate.label === label)?.type ?? 'practice';
    const hasRun = !isRunning || index < vehicle.program.length - 1;
    const hasResult = hasRun && (type === 'heat' || type === 'feature');
    if (index > 0) values = adjustValues(vehicle, values, random);

    records.push(
      {
        type: 'session',
        id: sessionId,
        data: {
          weekendId,
          setupId,
          type,
          label,
          trackState,
          tireSetId,
          order: index + 1,
          date: addDays(startDate, Math.floor((index * vehicle.dayCount) / vehicle.program.length)),
          airTempC: 28 - 2 * index,
          startPosition: hasResult ? random.drawInteger(1, 14) : null,
          finishPosition: hasResult ? random.drawInteger(1, 10) : null,
        },
      },
      { type: 'setup', id: setupId, data: { ...setup, sessionId, values } },
    );
    if (!hasRun) return;
    records.push(
      { type: 'feedback', id: deriveFeedbackId(sessionId), data: { sessionId, ...generateFeedback(vehicle, random) } },
      { type: 'lapSet', id: deriveLapSetId(sessionId), data: { sessionId, laps: generateLaps(track.lapMs, random) } },
    );
  });
  return records;
}
