import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { MessageView } from '../../components/common/MessageView';
import { Notice } from '../../components/common/Notice';
import { Panel } from '../../components/common/Panel';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Row } from '../../components/common/Stack';
import { CopyRecordButton } from '../../components/sync/CopyRecordButton';
import { diffRecords, getRecordLocation, getRecordTitle } from '../../components/sync/describeRecord';
import { RecordContents } from '../../components/sync/RecordContents';
import { VersionDifferences } from '../../components/sync/VersionDifferences';
import {
  loadVersionReview,
  REVIEW_TABLES,
  type DisplayedRecord,
  type VersionReview,
} from '../../db/sync/versionReview';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useReplacedVersionActions } from '../../hooks/useReplacedVersionActions';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import type { ScreenProps } from '../../navigation/types';

export function ReplacedVersionScreen({ route }: ScreenProps<'ReplacedVersion'>) {
  const { t } = useTranslation('sync');
  const query = useLiveQuery(REVIEW_TABLES, loadVersionReview, route.params.versionId);
  const record = query.data?.replaced;
  return (
    <ScreenLayout
      title={record ? getRecordTitle(record) : t('replaced.detailTitle')}
      subtitle={record && getRecordLocation(record)}
    >
      <QueryView query={query}>
        {(review) =>
          review.current ? (
            <EditedRecordReview {...review} current={review.current} />
          ) : (
            <DeletedRecordReview {...review} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}

function EditedRecordReview({ version, replaced, current }: VersionReview & { current: DisplayedRecord }) {
  const { t } = useTranslation('sync');
  const actions = useReplacedVersionActions(version);
  const differences = diffRecords(current, replaced, useUnitPreferences());
  if (!differences) {
    return (
      <MessageView icon="checkmark" title={t('replaced.same.title')} message={t('replaced.same.message')}>
        <PillButton label={t('replaced.same.action')} onPress={actions.dismissVersion} />
      </MessageView>
    );
  }
  return (
    <>
      <ScrollContent>
        <Notice message={t('replaced.explanations.edited')} />
        <VersionDifferences version={version} differences={differences} />
      </ScrollContent>
      <ActionBar>
        <Row>
          <PillButton variant="outline" label={t('discard')} onPress={actions.confirmDiscard} />
          <PillButton label={t('replaced.restoreAll.action')} fillsRow onPress={actions.confirmRestore} />
        </Row>
      </ActionBar>
    </>
  );
}

function DeletedRecordReview({ version, replaced, isRestorable }: VersionReview) {
  const { t } = useTranslation('sync');
  const actions = useReplacedVersionActions(version);
  return (
    <>
      <ScrollContent>
        <Notice message={t(isRestorable ? 'replaced.explanations.deleted' : 'replaced.explanations.deletedForGood')} />
        <Panel>
          <RecordContents record={replaced} />
        </Panel>
      </ScrollContent>
      <ActionBar>
        <Row>
          <PillButton variant="outline" label={t('discard')} onPress={actions.confirmDiscard} />
          {isRestorable ? (
            <PillButton label={t('replaced.restore')} fillsRow onPress={actions.restoreWholeVersion} />
          ) : (
            <CopyRecordButton record={replaced} />
          )}
        </Row>
      </ActionBar>
    </>
  );
}
