import type { SetupValues } from '@crossweight/core/records/fields';
import type { TemplateField } from '@crossweight/core/templates/types';
import { useTranslation } from 'react-i18next';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { ValueCell } from './ValueCell';

/** Read-only, because the unit and the limits of an unknown key are unknown too. */
export function LegacyPanel({ fields, values }: { fields: TemplateField[]; values: SetupValues }) {
  const { t } = useTranslation('sheets');
  const preferences = useUnitPreferences();
  return (
    <Panel title={t('views.legacy')}>
      <AppText variant="caption" color="muted">
        {t('legacyNotice')}
      </AppText>
      {fields.map((field) => (
        <ValueCell key={field.key} field={field} value={values[field.key]} preferences={preferences} />
      ))}
    </Panel>
  );
}
