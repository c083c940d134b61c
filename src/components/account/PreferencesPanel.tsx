import type { AccountUser } from '@crossweight/core/accounts/schemas';
import { pressureUnitSchema, unitSystemSchema } from '@crossweight/core/records/user';
import { getPressureUnit, type UnitPreferences } from '@crossweight/core/units/preferences';
import { useTranslation } from 'react-i18next';
import { saveUserRecord } from '../../db/account/userRecord';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { useWrite } from '../../hooks/useWrite';
import { setThemePreference, useAppearanceStore } from '../../stores/appearanceStore';
import { AppText } from '../common/AppText';
import type { SelectProps } from '../common/ChipGroup';
import { Panel } from '../common/Panel';
import { SegmentedTabs } from '../common/SegmentedTabs';
import { Column } from '../common/Stack';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function PreferencesPanel({ user }: { user: AccountUser }) {
  const { t } = useTranslation('account');
  const runWrite = useWrite();
  const preferences = useUnitPreferences();
  const themePreference = useAppearanceStore((state) => state.themePreference);

  function savePreferences(patch: Partial<UnitPreferences>): Promise<void> {
    return runWrite((transaction) => saveUserRecord(transaction, user, { ...preferences, ...patch }));
  }

  return (
    <Panel>
      <Preference
        label={t('preferences.units')}
        options={unitSystemSchema.options.map((value) => ({ value, label: t(`preferences.${value}`) }))}
        value={preferences.units}
        onChange={(units) => savePreferences({ units })}
      />
      <Preference
        label={t('preferences.pressure')}
        options={pressureUnitSchema.options.map((value) => ({ value, label: value }))}
        value={getPressureUnit(preferences)}
        onChange={(pressureUnit) => savePreferences({ pressureUnit })}
      />
      <Preference
        label={t('preferences.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`preferences.${value}`) }))}
        value={themePreference}
        onChange={setThemePreference}
      />
    </Panel>
  );
}

function Preference<Value extends string>(selectProps: SelectProps<Value>) {
  return (
    <Column gap="xs">
      <AppText variant="label" aria-hidden>
        {selectProps.label}
      </AppText>
      <SegmentedTabs {...selectProps} />
    </Column>
  );
}
