import { askEngine, listMoves } from '../../../test/support/assist';
import { convertToStored } from '../../units/units';
import type { AssistContextInput } from '../context';

const toKilopascals = (psi: number) => convertToStored(psi, 'psi');

function buildTread(wheel: string, inner: number, middle: number, outer: number) {
  return {
    [`tire_temperature_inner_${wheel}`]: inner,
    [`tire_temperature_middle_${wheel}`]: middle,
    [`tire_temperature_outer_${wheel}`]: outer,
  };
}

test.each<[string, string, Partial<AssistContextInput>, string]>([
  ['a hot tread center', 'gt_car', { readings: buildTread('lr', 85, 95, 80) }, 'cold_pressure_lr decrease'],
  ['a hot inner edge', 'gt_car', { readings: buildTread('rf', 105, 92, 80) }, 'camber_rf increase'],
  ['a warm inner edge on an oval’s LF', 'legends', { readings: buildTread('lf', 70, 66, 62) }, 'camber_lf increase'],
  [
    'typed tread temperatures',
    'legends',
    { question: 'RF is 160 inside, 180 middle, 200 outside' },
    'camber_rf decrease',
  ],
  [
    'a large pressure gain',
    'kart_two_stroke',
    { values: { cold_pressure_rr: toKilopascals(10) }, readings: { hot_pressure_rr: toKilopascals(16) } },
    'cold_pressure_rr decrease',
  ],
  [
    'too much rider sag',
    'motocross_bike',
    { values: { extended_length_rear: 600, rider_length_rear: 480 } },
    'shock_preload increase',
  ],
  [
    'too little bike-only sag',
    'motocross_bike',
    { values: { rider_sag_rear: 103, bike_only_sag_rear: 12 } },
    'shock_spring_rate increase',
  ],
  ['a hot motor', 'rc_touring', { readings: { motor_temperature: 90 } }, 'pinion_teeth decrease'],
  [
    'cold air',
    'kart_two_stroke',
    { airTempC: 4 },
    'cold_pressure_lf increase,cold_pressure_rf increase,cold_pressure_lr increase,cold_pressure_rr increase',
  ],
  ['rain', 'gt_car', { trackState: 'wet', values: { tire_type: 'Slick' } }, 'tire_type increase'],
  ['a track that is going slick', 'sprint_car', { conditions: 'tacky, going slick' }, 'top_wing_setback increase'],
])('answers %s', (_name, templateId, context, expectedMoves) => {
  expect(listMoves(askEngine(templateId, context).suggestions.slice(0, 1)).join()).toBe(expectedMoves);
});

test('corrects the cold pressure by the distance from the hot target', () => {
  const values = { cold_pressure_lf: toKilopascals(28), hot_pressure_target_front: toKilopascals(34) };
  const { suggestions } = askEngine('production_car', { values, readings: { hot_pressure_lf: toKilopascals(37) } });
  expect(suggestions[0]!.change).toBe('Lower the cold pressure (LF): 28 → 25 psi');
});

test('suggests nothing for healthy readings', () => {
  expect(askEngine('gt_car', { readings: buildTread('rf', 90, 86, 82) }).suggestions).toEqual([]);
});
