import { addDays } from '@crossweight/core/dates/calendarDates';
import type { RecordInput } from '@crossweight/core/records/recordTypes';
import type { RecordToSave } from '../../src/db/database';
import type { SeededRandom } from '../seededRandom';
import type { DemoVehicle } from './demoVehicle';

const UPCOMING_RACE_COUNT = 8;

export function generatePartRecords(
  vehicle: DemoVehicle,
  seasonStartDates: string[],
  random: SeededRandom,
): RecordToSave[] {
  const [firstSeasonStart, ...rebuildDates] = seasonStartDates;
  const installDate = seasonStartDates.at(-1) ?? null;
  const vehicleId = vehicle.id;
  const parts: RecordInput<'part'>[] = [
    { vehicleId, installDate, name: vehicle.wearPartName, category: 'Suspension', lifeLaps: 1_900 },
    {
      vehicleId,
      installDate: firstSeasonStart,
      name: vehicle.template.discipline === 'rc' ? 'Motor' : 'Engine',
      category: 'Engine',
      rebuilds: rebuildDates.map((date) => ({ date, note: 'Winter freshen' })),
      ...vehicle.engineLife,
    },
    { name: `Spare ${vehicle.wearPartName}`, category: 'Suspension', usedLaps: 120, lifeLaps: 1_900 },
  ];
  const tireSet = { vehicleId, name: 'Race set', category: 'Tires', isTireSet: true, lifeHeatCycles: 24 };
  return [
    ...parts.map((data) => ({ type: 'part' as const, id: random.drawId(), data })),
    { type: 'part', id: vehicle.tireSetId, data: tireSet },
  ];
}

export function generateEventRecords(today: string, random: SeededRandom): RecordToSave[] {
  const getEvening = (dayOffset: number) => new Date(`${addDays(today, dayOffset)}T19:00`).toISOString();
  const race = {
    title: 'Points race',
    type: 'race',
    track: 'Cedar Ridge Speedway',
    reminderMinutes: 1_440,
    seriesId: random.drawId(),
  } as const;
  const events: RecordInput<'scheduleEvent'>[] = [
    ...Array.from({ length: UPCOMING_RACE_COUNT }, (_, index) => ({ ...race, date: getEvening(7 * (index + 1)) })),
    { title: 'Nut and bolt the car', type: 'maintenance', date: getEvening(3) },
    { title: 'Open practice', type: 'test', date: getEvening(5) },
    { title: 'Nationals entry closes', type: 'deadline', date: getEvening(10), reminderMinutes: 1_440 },
  ];
  return events.map((data) => ({ type: 'scheduleEvent', id: random.drawId(), data }));
}
