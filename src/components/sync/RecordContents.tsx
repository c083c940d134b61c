import { useTranslation } from 'react-i18next';
import type { DisplayedRecord } from '../../db/sync/versionReview';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';
import { listFilledFields } from './describeRecord';

export function RecordContents({ record }: { record: DisplayedRecord }) {
  const { t } = useTranslation('sync');
  const fields = listFilledFields(record, useUnitPreferences());
  if (fields.length === 0) return <AppText color="muted">{t('blankRecord')}</AppText>;
  return fields.map(({ field, label, text }) => (
    <Column key={field} gap="none">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" selectable>
        {text}
      </AppText>
    </Column>
  ));
}
