import { MIME_TYPES } from '@crossweight/core/timing/fileFormats';
import { useTranslation } from 'react-i18next';
import { deleteUpload } from '../../db/timing/uploadReview';
import { startTransfer, type Upload } from '../../db/timing/uploads';
import { saveFile } from '../../device/files';
import { uploadFileStore } from '../../device/uploadFileStore';
import { readUriBytes } from '../../device/uriBytes';
import { useServices } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { NetworkError } from '../../services/httpClient';
import { askConfirmation } from '../../stores/dialogStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { useUploadStore } from '../../stores/uploadStore';

export function useUploadActions(upload: Upload) {
  const { t } = useTranslation('timing');
  const { media } = useServices();
  const runWrite = useWrite();
  const flushQueue = useUploadStore((state) => state.flushQueue);

  function showDownloadError(error: unknown) {
    showSnackbar(t(error instanceof NetworkError ? 'uploads.openOffline' : 'uploads.openMissing'), { isError: true });
  }

  return {
    retryUpload: () => runWrite((transaction) => startTransfer(transaction, upload.id), flushQueue),

    async confirmDelete(onDeleted?: () => void) {
      const isConfirmed = await askConfirmation({
        title: t('uploads.deleteTitle'),
        message: t('uploads.deleteMessage'),
        confirmLabel: t('uploads.delete'),
      });
      if (isConfirmed) await runWrite((transaction) => deleteUpload(transaction, upload.id), onDeleted);
    },

    async openOriginal() {
      const { id, kind, fileKey, fileName, hasJob } = upload;
      const localUri = hasJob ? await uploadFileStore.getFileUri(fileKey) : null;
      const content = await (localUri ? readUriBytes(localUri) : media.downloadTimingFile(id).catch(showDownloadError));
      if (content)
        await saveFile({ name: (fileName ?? fileKey).replace(/[/\\]/g, '-'), mimeType: MIME_TYPES[kind], content });
    },
  };
}
