import { addDays, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import type { RecordToSave } from '../../src/db/database';
import { createSeededRandom } from '../seededRandom';
import { generateEventRecords, generatePartRecords } from './demoShop';
import { buildVehicleRecords, createDemoVehicle } from './demoVehicle';
import { generateWeekendRecords } from './demoWeekend';
import { RACE_ROTATION, VEHICLE_PROFILES } from './vehicleProfiles';

const WEEKENDS_PER_SEASON = 30;
const DAYS_BETWEEN_SEASONS = 364;

interface DemoOptions {
  seasonCount?: number;
  seed?: number;
  today?: string;
}

/** `age` counts weekends back from today's, which is 0. */
function getWeekendStartDate(today: string, age: number): string {
  const seasonAge = Math.floor(age / WEEKENDS_PER_SEASON);
  return addDays(today, -seasonAge * DAYS_BETWEEN_SEASONS - 7 * (age % WEEKENDS_PER_SEASON));
}

/**
 * A believable notebook, parents before children, identical for identical options. A season has 30 weekends of
 * 5 sessions of 20 laps. The newest weekend is running today.
 */
export function generateDemoRecords({
  seasonCount = 1,
  seed = 1,
  today = toCalendarDate(Date.now()),
}: DemoOptions = {}): RecordToSave[] {
  const random = createSeededRandom(seed);
  const weekendAges = Array.from({ length: seasonCount * WEEKENDS_PER_SEASON }, (_, age) => age).reverse();
  const seasonStartDates = weekendAges
    .filter((age) => age % WEEKENDS_PER_SEASON === WEEKENDS_PER_SEASON - 1)
    .map((age) => getWeekendStartDate(today, age));

  const vehicleRecords = VEHICLE_PROFILES.flatMap((profile, index) => {
    const vehicle = createDemoVehicle(profile, random);
    const weekendRecords = weekendAges
      .filter((age) => RACE_ROTATION[age % RACE_ROTATION.length] === profile)
      .flatMap((age) => {
        const tireSetId = age < RACE_ROTATION.length ? vehicle.tireSetId : null;
        return generateWeekendRecords(
          vehicle,
          { startDate: getWeekendStartDate(today, age), isRunning: age === 0, tireSetId },
          random,
        );
      });
    return [
      ...buildVehicleRecords(vehicle, `${seasonStartDates[0]}T12:0${index}:00.000Z`),
      ...weekendRecords,
      ...generatePartRecords(vehicle, seasonStartDates, random),
    ];
  });
  return [...vehicleRecords, ...generateEventRecords(today, random)];
}
