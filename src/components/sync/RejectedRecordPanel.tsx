import { useTranslation } from 'react-i18next';
import { discardRejectedChange, type RejectedRecord } from '../../db/sync/rejectedRecords';
import { loadDisplayedRecord, REVIEW_TABLES } from '../../db/sync/versionReview';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';
import { useWrite } from '../../hooks/useWrite';
import { askConfirmation } from '../../stores/dialogStore';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';
import { CopyRecordButton } from './CopyRecordButton';
import { RecordContents } from './RecordContents';
import { RecordHeading } from './RecordHeading';

export function RejectedRecordPanel({ rejection }: { rejection: RejectedRecord }) {
  const { t } = useTranslation('sync');
  const runWrite = useWrite();
  const { refresh } = useSync();
  const { type, id, code, message } = rejection;
  const record = useLiveQuery(REVIEW_TABLES, loadDisplayedRecord, type, id).data;

  async function discardChange() {
    const isConfirmed = await askConfirmation({
      title: t('rejected.discard.title'),
      message: t('rejected.discard.message'),
      confirmLabel: t('discard'),
    });
    if (isConfirmed) await runWrite((transaction) => discardRejectedChange(transaction, rejection), refresh);
  }

  return (
    <Panel>
      <Column gap="none">
        <RecordHeading type={type} record={record} />
      </Column>
      <Notice
        tone="warning"
        message={t([`rejected.reasons.${code}`, 'rejected.reasons.invalid_change'], { message })}
      />
      {record && <RecordContents record={record} />}
      <Row>
        <PillButton variant="destructive" label={t('discard')} fillsRow onPress={discardChange} />
        {record && <CopyRecordButton variant="outline" record={record} />}
      </Row>
    </Panel>
  );
}
