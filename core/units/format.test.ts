import { getNumberField, IMPERIAL, METRIC } from '../../test/support/sheetValues';
import { formatDelta, formatValue } from './format';
import { formatTemperature, parseTemperature } from './temperature';
import { convertToStored } from './units';

const PRESSURE = getNumberField('sprint_car', 'cold_pressure_rr');
const CIRCUMFERENCE = getNumberField('sprint_car', 'tire_circumference_lr');

test.each([
  [IMPERIAL, '8.5 psi'],
  [METRIC, '0.59 bar'],
  [{ units: 'metric', pressureUnit: 'psi' } as const, '8.5 psi'],
  [{ units: 'imperial', pressureUnit: 'kPa' } as const, '59 kPa'],
])('formats a pressure for %j as %p', (preferences, expectedText) => {
  expect(formatValue(PRESSURE, convertToStored(8.5, 'psi'), preferences)).toBe(expectedText);
});

test('formats inches as fractions', () => {
  expect(formatValue(CIRCUMFERENCE, convertToStored(92.5, 'in'), IMPERIAL)).toBe('92 ½ in');
});

test('keeps a kart width in millimeters under imperial preferences', () => {
  expect(formatValue(getNumberField('kart_two_stroke', 'track_width_rear'), 1390, IMPERIAL)).toBe('1390 mm');
});

test('does not convert a bar size under metric preferences', () => {
  expect(formatValue(getNumberField('sprint_car', 'torsion_bar_lf'), 1025, METRIC)).toBe('1025');
});

test('formats a delta with its sign and unit', () => {
  expect(formatDelta(CIRCUMFERENCE, convertToStored(91, 'in'), convertToStored(92.5, 'in'), IMPERIAL)).toBe('+1 ½ in');
  expect(formatDelta(PRESSURE, convertToStored(9.5, 'psi'), convertToStored(8.5, 'psi'), METRIC)).toBe('−0.07 bar');
});

test('has no delta for a value recorded for the first time', () => {
  expect(formatDelta(PRESSURE, undefined, 60, IMPERIAL)).toBeNull();
});

test('converts a temperature typed in Fahrenheit', () => {
  expect(formatTemperature(parseTemperature('77°', IMPERIAL)!, METRIC)).toBe('25 °C');
});
