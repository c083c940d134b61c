import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import type { DisplayedRecord } from '../../db/sync/versionReview';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { showSnackbar } from '../../stores/snackbarStore';
import { PillButton, type PillButtonVariant } from '../common/PillButton';
import { formatRecordAsText } from './describeRecord';

export function CopyRecordButton({ record, variant }: { record: DisplayedRecord; variant?: PillButtonVariant }) {
  const { t } = useTranslation('sync');
  const preferences = useUnitPreferences();

  async function copyRecord() {
    const isCopied = await setStringAsync(formatRecordAsText(record, preferences));
    showSnackbar(t(isCopied ? 'copy.done' : 'copy.failed'), { isError: !isCopied });
  }

  return <PillButton variant={variant} icon="copy-outline" label={t('copy.action')} fillsRow onPress={copyRecord} />;
}
