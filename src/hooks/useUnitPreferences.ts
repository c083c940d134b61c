import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { useUnitPreferencesStore } from '../stores/unitPreferencesStore';

/** The result keeps its identity until a preference changes. */
export function useUnitPreferences(): UnitPreferences {
  return useUnitPreferencesStore();
}
