import type { SetupValues } from '../records/fields';
import { getTemplate } from '../templates/templates';
import { type ComparedGroup, compareSetups, countDifferences, selectDifferences } from './comparison';

const BASE_VALUES = { cold_pressure_rr: 65, tire_circumference_lr: 2300, tire_circumference_rr: 2660 };

function compareWithBase(leftPatch: SetupValues, rightPatch: SetupValues) {
  return compareSetups(getTemplate('sprint_car'), { ...BASE_VALUES, ...leftPatch }, { ...BASE_VALUES, ...rightPatch });
}

function listKeys(groups: ComparedGroup[]): string[] {
  return groups.flatMap(({ kind, fields }) => fields.map(({ field }) => `${kind}:${field.key}`));
}

test('fields that are blank on both sides are omitted', () => {
  expect(listKeys(compareWithBase({}, {}))).toEqual([
    'setup:cold_pressure_rr',
    'setup:tire_circumference_lr',
    'setup:tire_circumference_rr',
    'calculated:stagger_rear',
  ]);
});

test('a calculated number is listed among the differences but not counted', () => {
  const groups = compareWithBase({}, { tire_circumference_lr: 2340 });
  expect(listKeys(selectDifferences(groups))).toEqual(['setup:tire_circumference_lr', 'calculated:stagger_rear']);
  expect(countDifferences(groups)).toBe(1);
});

test('a typed result without inputs counts as a setup value', () => {
  const groups = compareWithBase({ final_drive: 5.5 }, { final_drive: 5.7 });
  expect(listKeys(selectDifferences(groups))).toEqual(['setup:final_drive']);
});

test('a value on one side only is a difference, also under an unknown key', () => {
  const groups = compareWithBase({ cold_pressure_lf: 70 }, { retired_field: 'x' });
  expect(listKeys(selectDifferences(groups))).toEqual(['setup:cold_pressure_lf', 'legacy:retired_field']);
});

test('readings are compared but are not differences', () => {
  const groups = compareWithBase({ hot_pressure_rr: 80 }, { hot_pressure_rr: 90 });
  expect(listKeys(groups)).toContain('readings:hot_pressure_rr');
  expect(selectDifferences(groups)).toEqual([]);
});
