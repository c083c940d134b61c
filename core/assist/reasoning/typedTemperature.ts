import { convertToStored } from '../../units/units';
import type { Sheet } from './sheet';

/** A tire or motor temperature above this is in °F, whatever the racer's units. */
const MAX_CELSIUS_READING = 130;

/** Converts a temperature from the racer's text to °C. `highestDegrees` is the highest of those typed together. */
export function convertTypedTemperature({ preferences }: Sheet, degrees: number, highestDegrees = degrees): number {
  const isFahrenheit = preferences.units === 'imperial' || highestDegrees > MAX_CELSIUS_READING;
  return isFahrenheit ? convertToStored(degrees, '°F') : degrees;
}
