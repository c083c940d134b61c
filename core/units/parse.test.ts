import fc from 'fast-check';
import { getNumberField, IMPERIAL, METRIC } from '../../test/support/sheetValues';
import { formatValue } from './format';
import { parseNumber, parsePlainNumber } from './parse';

const STAGGER = getNumberField('sprint_car', 'stagger_rear');

test.each(['13 1/2', '13-1/2', '13½', '13 ½', '13.5', '13,5', '13 1/2"', ' 13.5 in ', '+13.5', '342.9 mm', '34.29cm'])(
  'parses %p as 13 ½ inches',
  (text) => {
    expect(parseNumber(STAGGER, text, IMPERIAL)).toBe(342.9);
  },
);

test.each([
  ['sprint_car', 'torsion_bar_rr', '1025', '1025'],
  ['sprint_car', 'torsion_bar_rr', '1.025', '1025'],
  ['sprint_car', 'final_drive', '583', '5.83'],
  ['midget', 'torsion_bar_rr', '.725', '725'],
  ['pavement_stock_car', 'sway_bar_diameter_front', '1025', '1.025 in'],
  ['pavement_stock_car', 'sway_bar_diameter_front', '1 3/8', '1.375 in'],
  ['dirt_stock_car', 'corner_weight_lf', '1,050', '1050 lb'],
  ['dirt_stock_car', 'corner_weight_lf', '300 kg', '661.4 lb'],
  ['sprint_car', 'adjuster_turns_lr', '-1/2', '−½ turn'],
  ['sprint_car', 'adjuster_turns_lr', '−1 1/3', '−1 1/3 turns'],
  ['production_car', 'camber_lf', '3.2 neg', '−3.2°'],
  ['production_car', 'toe_out_front', '1/16 out', '1/16 in toe-out'],
  ['production_car', 'toe_out_front', '1/8" in', '⅛ in toe-in'],
  ['production_car', 'toe_in_rear', '-1/16', '1/16 in toe-out'],
  ['production_car', 'cold_pressure_lf', '2 BAR', '29 psi'],
  ['motocross_bike', 'fork_spring_rate', '0.48 kg', '4.7 N/mm'],
  ['motocross_bike', 'fork_rebound_clicks_out', '12 out', '12 clicks'],
  ['kart_two_stroke', 'track_width_rear', '54 3/4"', '1390.65 mm'],
  ['kart_two_stroke', 'high_speed_needle', '1h10', '1 1/6 turns'],
  ['rc_buggy_8th', 'differential_oil_center', '100k', '100,000 cSt'],
])('%s %s: %p reads back as %p', (templateId, fieldKey, text, expectedText) => {
  const field = getNumberField(templateId, fieldKey);
  expect(formatValue(field, parseNumber(field, text, IMPERIAL)!, IMPERIAL)).toBe(expectedText);
});

test.each([
  ['1,85', 185],
  ['1,050', 105],
])('takes the comma of %p in bar as a decimal separator', (text, expectedKilopascals) => {
  expect(parseNumber(getNumberField('production_car', 'cold_pressure_lf'), text, METRIC)).toBe(expectedKilopascals);
});

test.each(['', '-', '.', 'abc', '5/3', '3-5', '1/0', '0/0', '13 1/', '1.2.3', '1e3', '12 psi', '13 5', '--1'])(
  'rejects %p',
  (text) => {
    expect(parseNumber(STAGGER, text, IMPERIAL)).toBeNull();
  },
);

test('returns null or a finite number for any text', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'0123456789 .,/-½"k'), maxLength: 400 });
  fc.assert(
    fc.property(fc.oneof(numericText, fc.string({ unit: 'binary' })), (text) => {
      expect(Number.isFinite(parseNumber(STAGGER, text, IMPERIAL) ?? 0)).toBe(true);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test.each([
  ['1,500', 1500],
  ['1,5', 1.5],
  ['12 1/2', 12.5],
  ['12 laps', null],
  ['-3', null],
])('parsePlainNumber(%p) is %p', (text, expected) => {
  expect(parsePlainNumber(text)).toBe(expected);
});
