import { MAX_EXPORT_FILE_MEGABYTES } from '@crossweight/core/export/parseExportFile';
import { useTranslation } from 'react-i18next';
import { getSyncState } from '../../db/syncState';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNotebookImport, type ImportOutcome } from '../../hooks/useNotebookImport';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';

const COUNTED_TYPES = ['vehicle', 'weekend', 'session', 'part', 'scheduleEvent'] as const;

export function ImportPanel() {
  const { t } = useTranslation('sync');
  const { pickAndImportFile, isImporting, outcome } = useNotebookImport();
  // Until then the device cannot tell which records the account already has, or has deleted.
  const awaitsFirstSync = useLiveQuery(['sync_state'], getSyncState).data?.lastSyncedAt === null;
  return (
    <Panel>
      <AppText color="muted">{t('import.explanation')}</AppText>
      {awaitsFirstSync && <Notice message={t('import.awaitsFirstSync')} />}
      {outcome && <OutcomeNotice outcome={outcome} />}
      <PillButton
        variant="outline"
        icon="folder-open-outline"
        label={t('import.action')}
        disabled={awaitsFirstSync}
        isLoading={isImporting}
        onPress={pickAndImportFile}
      />
    </Panel>
  );
}

function OutcomeNotice({ outcome }: { outcome: ImportOutcome }) {
  const { t } = useTranslation('sync');
  if ('error' in outcome) {
    const { code, message } = outcome.error;
    return (
      <Notice
        tone="negative"
        message={t(`import.errors.${code}`, { detail: message, megabytes: MAX_EXPORT_FILE_MEGABYTES })}
      />
    );
  }
  const { addedTypes } = outcome;
  if (addedTypes.length === 0) return <Notice icon="checkmark-circle" message={t('import.nothingNew')} />;

  const counts = COUNTED_TYPES.flatMap((type) => {
    const count = addedTypes.filter((addedType) => addedType === type).length;
    return count > 0 ? [t(`import.counts.${type}`, { count })] : [];
  });
  const summary = counts.join(', ') || t('import.counts.entry', { count: addedTypes.length });
  return <Notice tone="positive" icon="checkmark-circle" message={t('import.added', { summary })} />;
}
