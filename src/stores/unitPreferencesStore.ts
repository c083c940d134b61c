import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { create } from 'zustand';
import { shallow as isShallowEqual } from 'zustand/shallow';
import { findUserRecord } from '../db/account/userRecord';
import type { Database } from '../db/database';
import { getLocaleUnitPreferences } from '../device/localeUnits';

/** Held in memory so that a screen's first render already has the right units. */
export const useUnitPreferencesStore = create<UnitPreferences>(() => ({ units: 'metric', pressureUnit: null }));

/** Keeps the store equal to the `user` record. Resolves after the first read. */
export function trackUnitPreferences(database: Database): Promise<void> {
  async function reloadPreferences(): Promise<void> {
    const { units, pressureUnit } = (await findUserRecord(database)) ?? getLocaleUnitPreferences();
    const preferences = { units, pressureUnit };
    if (!isShallowEqual(preferences, useUnitPreferencesStore.getState())) useUnitPreferencesStore.setState(preferences);
  }

  database.subscribe(['users'], reloadPreferences);
  return reloadPreferences();
}
