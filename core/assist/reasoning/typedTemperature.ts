import { convertToStored } from '../../units/units';
import { findTemperatureUnit } from '../language/measurements';
import type { Sheet } from './sheet';

/** A tire or motor temperature above this is in °F, whatever the racer's units. */
const MAX_CELSIUS_READING = 130;

/** Converts a temperature typed in `tokens` to °C. `highestDegrees` is the highest of those typed together. */
export function convertTypedTemperature(
  sheet: Sheet,
  tokens: string[],
  degrees: number,
  highestDegrees = degrees,
): number {
  const isLikelyFahrenheit = sheet.preferences.units === 'imperial' || highestDegrees > MAX_CELSIUS_READING;
  const unit = findTemperatureUnit(tokens) ?? (isLikelyFahrenheit ? 'f' : 'c');
  return unit === 'f' ? convertToStored(degrees, '°F') : degrees;
}
