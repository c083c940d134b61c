import { defineNumber } from '../templates/fieldSpecs';
import { formatInputText, formatValue, getUnitSymbol } from './format';
import { parseNumber } from './parse';
import type { UnitPreferences } from './preferences';

/** A session's air or track temperature, with the limits of the session record (−50 to 100 °C). */
export const AMBIENT_TEMPERATURE = defineNumber('°F', [-58, 212], 1);

export function getTemperatureSymbol(preferences: UnitPreferences): string {
  return getUnitSymbol(AMBIENT_TEMPERATURE, preferences);
}

export function formatTemperature(celsius: number, preferences: UnitPreferences): string {
  return formatValue(AMBIENT_TEMPERATURE, celsius, preferences);
}

export function formatTemperatureInput(celsius: number | null, preferences: UnitPreferences): string {
  return formatInputText(AMBIENT_TEMPERATURE, celsius ?? undefined, preferences);
}

/** Returns degrees Celsius, or `null` if `text` is not a number. */
export function parseTemperature(text: string, preferences: UnitPreferences): number | null {
  return parseNumber(AMBIENT_TEMPERATURE, text, preferences);
}
