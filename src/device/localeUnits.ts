import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { getLocales } from 'expo-localization';

export function getLocaleUnitPreferences(): UnitPreferences {
  const [{ measurementSystem, regionCode }] = getLocales();
  // A browser reports no measurement system.
  const isImperial = measurementSystem === null ? regionCode === 'US' : measurementSystem === 'us';
  return { units: isImperial ? 'imperial' : 'metric', pressureUnit: null };
}
