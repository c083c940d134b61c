import { RECORD_SCHEMAS } from '@crossweight/core/records/recordTypes';
import { isInRange } from '@crossweight/core/units/range';
import { createSeededRandom } from '../seededRandom';
import { createDemoVehicle, getNumberField } from './demoVehicle';
import { generateDemoRecords } from './generateDemoRecords';
import { VEHICLE_PROFILES } from './vehicleProfiles';

const today = '2026-06-13';

test('the same seed generates the same records', () => {
  expect(generateDemoRecords({ seed: 7, today })).toEqual(generateDemoRecords({ seed: 7, today }));
});

test('two seasons have 60 weekends and 300 sessions', () => {
  const types = generateDemoRecords({ seasonCount: 2, today }).map((record) => record.type);
  expect(types.filter((type) => type === 'weekend')).toHaveLength(60);
  expect(types.filter((type) => type === 'session')).toHaveLength(300);
});

test('every record passes its schema', () => {
  const invalidRecords = generateDemoRecords({ seasonCount: 2, today }).filter(
    ({ type, data }) => !RECORD_SCHEMAS[type].safeParse(data).success,
  );
  expect(invalidRecords).toEqual([]);
});

test.each(VEHICLE_PROFILES)('the base values of $name are in range', (profile) => {
  const { template, storedBaseValues } = createDemoVehicle(profile, createSeededRandom(1));
  const outOfRangeEntries = Object.entries(storedBaseValues).filter(
    ([key, value]) => !isInRange(getNumberField(template, key), Number(value)),
  );
  expect(outOfRangeEntries).toEqual([]);
});
