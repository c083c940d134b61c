import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { usePreventRemove } from '@react-navigation/native';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionBar } from '../../components/common/ActionBar';
import { ListRow, RowGroup } from '../../components/common/ListRow';
import { MessageView } from '../../components/common/MessageView';
import { Notice } from '../../components/common/Notice';
import { PillButton } from '../../components/common/PillButton';
import { LoadingPlaceholder, QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { PasteSheet } from '../../components/timing/PasteSheet';
import { ProgressBar } from '../../components/timing/ProgressBar';
import { UploadList } from '../../components/timing/UploadList';
import { loadUploadHistory } from '../../db/timing/timingOverview';
import { UPLOAD_TABLES } from '../../db/timing/uploads';
import { rotatePhoto } from '../../device/photos';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useTimingImport, type ImportRefusal } from '../../hooks/useTimingImport';
import { describeUploadFailure } from '../../i18n/uploadFailures';
import type { ScreenProps } from '../../navigation/types';

// Only the cropper needs the gesture libraries, which are a quarter of the browser bundle.
const PhotoCropper = lazy(async () => ({
  default: (await import('../../components/timing/PhotoCropper')).PhotoCropper,
}));

export function TimingUploadScreen({ route }: ScreenProps<'TimingUpload'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation('timing');
  const query = useLiveQuery([...UPLOAD_TABLES, 'sessions'], loadUploadHistory, sessionId);
  const { refusal, readProgress, photo, setPhoto, importFile, importText, choosePhoto, scanPhoto } =
    useTimingImport(sessionId);
  const [pastedText, setPastedText] = useState('');
  const [isPasting, setIsPasting] = useState(false);
  const subtitle = query.data ? getSessionName(query.data.session) : undefined;

  usePreventRemove(photo !== null, () => setPhoto(null));

  function submitPastedText() {
    setIsPasting(false);
    return importText(pastedText);
  }

  if (photo) {
    return (
      <ScreenLayout title={t('crop.title')} subtitle={subtitle} onBack={() => setPhoto(null)}>
        <Suspense fallback={<LoadingPlaceholder />}>
          <PhotoCropper
            key={photo.uri}
            photo={photo}
            onRotate={async () => setPhoto(await rotatePhoto(photo))}
            onConfirm={(box) => scanPhoto(photo, box)}
          />
        </Suspense>
      </ScreenLayout>
    );
  }

  if (readProgress !== null) {
    return (
      <ScreenLayout title={t('upload.title')} subtitle={subtitle}>
        <MessageView icon="document-text-outline" title={t('status.parsing')}>
          <ProgressBar label={t('status.parsing')} fraction={readProgress} />
        </MessageView>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout title={t('upload.title')} subtitle={subtitle}>
      <QueryView query={query}>
        {({ uploads }) => (
          <>
            <ScrollContent>
              {refusal && <RefusalNotice refusal={refusal} />}
              <RowGroup>
                <ListRow
                  icon="document-text-outline"
                  title={t('upload.file')}
                  subtitle={t('upload.fileHint')}
                  onPress={importFile}
                />
                <ListRow
                  icon="clipboard-outline"
                  title={t('upload.paste')}
                  subtitle={t('upload.pasteHint')}
                  onPress={() => setIsPasting(true)}
                />
                <ListRow
                  icon="images-outline"
                  title={t('upload.gallery')}
                  subtitle={t('upload.galleryHint')}
                  onPress={() => choosePhoto('gallery')}
                />
              </RowGroup>
              {uploads.length > 0 && (
                <Section title={t('uploads.title')}>
                  <UploadList uploads={uploads} />
                </Section>
              )}
            </ScrollContent>
            <ActionBar>
              {refusal === 'access_denied' && (
                <PillButton variant="outline" label={t('upload.fileInstead')} onPress={importFile} />
              )}
              <PillButton icon="camera-outline" label={t('upload.camera')} onPress={() => choosePhoto('camera')} />
            </ActionBar>
          </>
        )}
      </QueryView>
      {isPasting && (
        <PasteSheet
          text={pastedText}
          onChangeText={setPastedText}
          onSubmit={submitPastedText}
          onClose={() => setIsPasting(false)}
        />
      )}
    </ScreenLayout>
  );
}

function RefusalNotice({ refusal }: { refusal: ImportRefusal }) {
  const { t } = useTranslation('timing');
  if (refusal !== 'access_denied') return <Notice tone="negative" message={describeUploadFailure(refusal)} />;
  return (
    <Notice
      tone="warning"
      message={t('upload.accessDenied')}
      action={{ label: t('upload.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
