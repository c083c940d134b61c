import { IMPERIAL, parseValues } from '../../test/support/sheetValues';
import type { SetupValues } from '../records/fields';
import { getTemplate } from '../templates/templates';
import { describeChange } from './describe';
import { diffSetups } from './diff';

function describeDifferences(from: SetupValues, to: SetupValues): string[] {
  return diffSetups(getTemplate('sprint_car'), from, to).map((difference) => describeChange(difference, IMPERIAL));
}

test('lists the differing fields in sheet order', () => {
  const from = parseValues('sprint_car', { top_wing_angle: 24, torsion_bar_rr: 1025, cold_pressure_rr: 9.5 });
  const to = parseValues('sprint_car', { top_wing_angle: 26, torsion_bar_rr: 1025, cold_pressure_rr: 8.5 });
  expect(describeDifferences(from, to)).toEqual(['RR cold pressure 9.5 → 8.5 psi', 'Top wing angle 24 → 26°']);
});

test('ignores floating-point error', () => {
  expect(describeDifferences({ ride_height_lf: 9.03125 * 25.4 }, { ride_height_lf: 229.39375 })).toEqual([]);
});

test('describes a value recorded for the first time without a previous value', () => {
  expect(describeDifferences({}, parseValues('sprint_car', { shock_valving_lr: '5/3' }))).toEqual([
    'LR shock valving 5/3',
  ]);
});

test('describes a cleared value', () => {
  expect(describeDifferences({ top_wing_angle: 24 }, {})).toEqual(['Top wing angle 24° → —']);
});

test('lists legacy fields last', () => {
  expect(describeDifferences({ aileron_trim: 1 }, { aileron_trim: 2, top_wing_angle: 24 })).toEqual([
    'Top wing angle 24°',
    'Aileron trim 1 → 2',
  ]);
});

test('treats a legacy key named like an Object member as any other key', () => {
  expect(describeDifferences({}, { constructor: 2 })).toEqual(['Constructor 2']);
});
