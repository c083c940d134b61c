import { expandCorners, getField, IMPERIAL, parseValues } from '../../test/support/sheetValues';
import { getTemplate } from '../templates/templates';
import { formatValue } from '../units/format';
import { resolveValue } from './calculated';

const CORNER_WEIGHTS = expandCorners('corner_weight', [590, 500, 720, 640]);
const BUGGY_GEARING = { spur_teeth: 75, pinion_teeth: 24, internal_ratio: 2.6 };

function formatResult(templateId: string, fieldKey: string, inputs: Record<string, string | number>): string {
  const field = getField(templateId, fieldKey);
  return formatValue(field, resolveValue(getTemplate(templateId), field, parseValues(templateId, inputs)), IMPERIAL);
}

test.each([
  ['dirt_modified', 'total_weight', '2450 lb', CORNER_WEIGHTS],
  ['dirt_modified', 'left_percent', '53.5%', CORNER_WEIGHTS],
  ['dirt_modified', 'front_percent', '44.5%', CORNER_WEIGHTS],
  ['dirt_modified', 'rear_percent', '55.5%', CORNER_WEIGHTS],
  ['dirt_modified', 'cross_percent', '49.8%', CORNER_WEIGHTS],
  ['dirt_modified', 'bite', '80 lb', CORNER_WEIGHTS],
  ['dirt_modified', 'weight_margin', '20 lb', { ...CORNER_WEIGHTS, minimum_weight: 2400, fuel_burn_weight: 30 }],
  ['sprint_car', 'stagger_rear', '13 ½ in', { tire_circumference_rr: 105, tire_circumference_lr: 91.5 }],
  ['dirt_modified', 'caster_split', '2.5°', { caster_rf: 5, caster_lf: 2.5 }],
  ['dirt_modified', 'spring_split_rear', '25 lb/in', { spring_rate_lr: 175, spring_rate_rr: 200 }],
  ['dirt_modified', 'tilt', '1 in', expandCorners('ride_height', [3, 4, 3, 4])],
  ['dirt_modified', 'rake', '1 in', expandCorners('ride_height', [4, 4, 5, 5])],
  ['dirt_modified', 'panhard_rake', '6 in', { panhard_frame_height: 16, panhard_axle_height: 10 }],
  [
    'sprint_car',
    'final_drive',
    '5.74',
    { ring_and_pinion: 4.86, quick_change_top_teeth: 26, quick_change_bottom_teeth: 22 },
  ],
  [
    'sprint_car',
    'final_drive',
    '4.11',
    { ring_and_pinion: 4.86, quick_change_top_teeth: 22, quick_change_bottom_teeth: 26 },
  ],
  ['dirt_stock_car', 'final_drive', '5.75', { ring_and_pinion: 3.42, transmission_ratio: 1.68 }],
  ['kart_oval', 'final_drive', '4.13', { sprocket_teeth_front: 15, sprocket_teeth_rear: 62 }],
  ['kart_four_stroke', 'final_drive', '4.00', { sprocket_teeth_front: 17, sprocket_teeth_rear: 68 }],
  ['quarter_midget', 'final_drive', '5.25', { sprocket_teeth_front: 32, sprocket_teeth_rear: 28, internal_ratio: 6 }],
  ['sprint_car', 'projected_peak_rpm', '8017 rpm', { peak_rpm: 7800, planned_final_drive: 5.9, final_drive: 5.74 }],
  [
    'sprint_car',
    'torsion_rate_rr',
    '213 lb/in',
    { torsion_bar_rr: 1025, torsion_bar_length: 26, torsion_arm_length_rr: 15 },
  ],
  ['dirt_late_model', 'combined_spring_rate_lr', '240 lb/in', { spring_rate_lr: 400, stacked_spring_rate_lr: 600 }],
  ['pavement_stock_car', 'pressure_gain_rr', '5 psi', { hot_pressure_rr: 27, cold_pressure_rr: 22 }],
  ['production_car', 'total_toe_out_angle_front', '0.16° toe-out', { toe_out_front: '1/16', toe_span: 22 }],
  [
    'production_car',
    'temperature_spread_lf',
    '20 °F',
    { tire_temperature_inner_lf: 190, tire_temperature_outer_lf: 170 },
  ],
  ['motocross_bike', 'rider_sag_rear', '105 mm', { extended_length_rear: 610, rider_length_rear: 505 }],
  [
    'motocross_bike',
    'rider_sag_rear',
    '102 mm',
    { extended_length_rear: 610, rider_length_rear: 505, lifted_rider_length_rear: 511 },
  ],
  ['rc_buggy_2wd', 'final_drive', '8.13', BUGGY_GEARING],
  ['rc_buggy_2wd', 'rollout', '33.3 mm', { ...BUGGY_GEARING, tire_diameter_rear: 86 }],
  ['rc_pan_car', 'rollout', '85.9 mm', { spur_teeth: 78, pinion_teeth: 52, tire_diameter_rear: 41 }],
])('%s calculates %s as %s', (templateId, fieldKey, expectedText, inputs) => {
  expect(formatResult(templateId, fieldKey, inputs)).toBe(expectedText);
});

test('uses a typed result while an input is blank', () => {
  expect(formatResult('sprint_car', 'stagger_rear', { stagger_rear: 14, tire_circumference_rr: 105 })).toBe('14 in');
});

test('prefers the calculated result once every input is filled', () => {
  expect(formatResult('dirt_modified', 'cross_percent', { ...CORNER_WEIGHTS, cross_percent: 55 })).toBe('49.8%');
});
