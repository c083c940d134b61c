import { useTranslation } from 'react-i18next';
import type { Upload } from '../../db/timing/uploads';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow, RowGroup } from '../common/ListRow';
import { useUploadStatus } from './useUploadStatus';

export function UploadList({ uploads }: { uploads: Upload[] }) {
  return (
    <RowGroup>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </RowGroup>
  );
}

function UploadRow({ upload }: { upload: Upload }) {
  const { t } = useTranslation('timing');
  const navigation = useAppNavigation();
  const { statusText } = useUploadStatus(upload);
  return (
    <ListRow
      icon={upload.kind === 'photo' ? 'image-outline' : 'document-text-outline'}
      title={upload.fileName ?? t(`uploads.unnamed.${upload.kind}`)}
      subtitle={statusText}
      onPress={() => navigation.navigate('TimingReview', { uploadId: upload.id })}
    />
  );
}
