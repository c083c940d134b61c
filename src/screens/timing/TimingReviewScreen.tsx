import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { IconButtonProps } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Column } from '../../components/common/Stack';
import { PhotoPane } from '../../components/timing/PhotoPane';
import { ReadingReview } from '../../components/timing/ReadingReview';
import { UploadStatusView } from '../../components/timing/UploadStatusView';
import { useUploadActions } from '../../components/timing/useUploadActions';
import { loadUploadReview, REVIEW_TABLES, type UploadReview } from '../../db/timing/uploadReview';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';
import { contentWidth } from '../../theme/tokens';

export function TimingReviewScreen({ route, navigation }: ScreenProps<'TimingReview'>) {
  const { t } = useTranslation('timing');
  const query = useLiveQuery(REVIEW_TABLES, loadUploadReview, route.params.uploadId);
  if (query.data)
    return <UploadReviewLayout key={query.data.upload.id} review={query.data} onDeleted={() => navigation.goBack()} />;
  return (
    <ScreenLayout title={t('uploads.detailTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
}

function UploadReviewLayout({ review, onDeleted }: { review: UploadReview; onDeleted: () => void }) {
  const { t } = useTranslation('timing');
  const { upload, reading, session } = review;
  const { confirmDelete } = useUploadActions(upload);
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const isWide = useWindowDimensions().width > contentWidth.readable;
  const isReviewable = upload.status === 'review' && reading !== null;
  const hasPhoto = upload.kind === 'photo' && upload.hasJob && upload.status !== 'saved';
  const showsPhoto = hasPhoto && !isPhotoHidden;

  const actions: IconButtonProps[] = [
    { icon: 'trash-outline', label: t('uploads.delete'), onPress: () => confirmDelete(onDeleted) },
  ];
  if (hasPhoto && isReviewable) {
    actions.unshift({
      icon: isPhotoHidden ? 'image-outline' : 'image',
      label: t(isPhotoHidden ? 'review.showPhoto' : 'review.hidePhoto'),
      onPress: () => setIsPhotoHidden(!isPhotoHidden),
    });
  }
  const statusTitle = t(upload.status === 'failed' ? 'uploads.failedTitle' : 'uploads.detailTitle');

  return (
    <ScreenLayout
      title={isReviewable ? t(reading.runs.length > 0 ? 'review.title' : 'review.resultTitle') : statusTitle}
      subtitle={joinDetails(getSessionName(session), upload.fileName)}
      width={showsPhoto ? 'wide' : 'readable'}
      actions={actions}
    >
      <Column gap="none" fills style={isWide && styles.sideBySide}>
        {showsPhoto && <PhotoPane fileKey={upload.fileKey} isBeside={isWide} />}
        <Column gap="none" fills>
          {isReviewable ? <ReadingReview review={review} reading={reading} /> : <UploadStatusView upload={upload} />}
        </Column>
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
