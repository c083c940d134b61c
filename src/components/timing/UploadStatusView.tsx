import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Upload } from '../../db/timing/uploads';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeUploadFailure } from '../../i18n/uploadFailures';
import { usePalette } from '../../theme/themedStyles';
import { ActionBar } from '../common/ActionBar';
import { MessageView } from '../common/MessageView';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { ProgressBar } from './ProgressBar';
import { useUploadActions } from './useUploadActions';
import { useUploadStatus } from './useUploadStatus';

/** An upload that has nothing to review: in transfer, failed, saved, or held by another device. */
export function UploadStatusView({ upload }: { upload: Upload }) {
  if (upload.status === 'failed') return <FailedUpload upload={upload} />;
  return upload.status !== 'saved' && upload.isPending ? (
    <RunningUpload upload={upload} />
  ) : (
    <StoredUpload upload={upload} />
  );
}

function RunningUpload({ upload }: { upload: Upload }) {
  const { t } = useTranslation('timing');
  const palette = usePalette();
  const { statusText, progress } = useUploadStatus(upload);
  return (
    <ScrollContent>
      <MessageView icon="scan-outline" title={statusText} message={t('uploads.runningMessage')}>
        {upload.status === 'parsing' ? (
          <ActivityIndicator aria-label={statusText} color={palette.accent} />
        ) : (
          <ProgressBar label={t('status.uploading')} fraction={progress ?? 0} />
        )}
      </MessageView>
    </ScrollContent>
  );
}

function FailedUpload({ upload }: { upload: Upload }) {
  const { t } = useTranslation(['timing', 'common']);
  const navigation = useAppNavigation();
  const { retryUpload } = useUploadActions(upload);
  const { sessionId, kind, failureCode, isPending } = upload;
  const canRetry = isPending || failureCode === 'quota_exceeded' || failureCode === 'scan_timeout';
  const hintKey =
    failureCode === 'no_laps'
      ? (`uploads.noLapsHint.${kind}` as const)
      : failureCode && (`failures.${failureCode}.message` as const);
  return (
    <>
      <ScrollContent tabIndex={0}>
        <MessageView
          icon={failureCode === 'network' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          title={t(failureCode ? `failures.${failureCode}.title` : 'status.failed')}
          message={t(hintKey ?? 'uploads.otherDeviceMessage')}
        />
      </ScrollContent>
      <ActionBar>
        {canRetry ? (
          <PillButton label={t('common:actions.retry')} onPress={retryUpload} />
        ) : (
          <PillButton
            variant="outline"
            label={t(`uploads.chooseAgain.${kind}`)}
            onPress={() => navigation.popTo('TimingUpload', { sessionId })}
          />
        )}
        <PillButton
          variant={canRetry ? 'outline' : 'primary'}
          label={t('editor.typeTitle')}
          onPress={() => navigation.navigate('LapEditor', { sessionId })}
        />
      </ActionBar>
    </>
  );
}

function StoredUpload({ upload }: { upload: Upload }) {
  const { t } = useTranslation(['timing', 'common']);
  const { statusText } = useUploadStatus(upload);
  const { openOriginal, retryUpload } = useUploadActions(upload);
  const isSaved = upload.status === 'saved';
  return (
    <>
      <ScrollContent tabIndex={0}>
        {upload.failureCode && upload.failureCode !== 'no_laps' && (
          <Notice
            tone="warning"
            message={describeUploadFailure(upload.failureCode)}
            action={{ label: t('common:actions.retry'), onPress: retryUpload }}
          />
        )}
        <MessageView
          icon={isSaved ? 'checkmark' : 'phone-portrait-outline'}
          title={statusText}
          message={t(isSaved ? 'uploads.savedMessage' : 'uploads.otherDeviceMessage')}
        />
      </ScrollContent>
      <ActionBar>
        <PillButton
          variant="outline"
          icon="download-outline"
          label={t('uploads.openOriginal')}
          onPress={openOriginal}
        />
      </ActionBar>
    </>
  );
}
