import type { CropBox } from '@crossweight/core/timing/cropBox';
import { TimingError, type TimingFailureCode } from '@crossweight/core/timing/failures';
import { MAX_FILE_BYTES } from '@crossweight/core/timing/limits';
import { readTimingFile } from '@crossweight/core/timing/readTimingFile';
import { useEffect, useState } from 'react';
import { createUpload, type NewUpload } from '../db/timing/uploads';
import { pickFile } from '../device/files';
import {
  PhotoAccessError,
  pickPhoto,
  prepareScan,
  recoverPendingPhoto,
  type Photo,
  type PhotoSource,
} from '../device/photos';
import { uploadFileStore } from '../device/uploadFileStore';
import { useUploadStore } from '../stores/uploadStore';
import { useAppNavigation } from './useAppNavigation';
import { useWrite } from './useWrite';

export type ImportRefusal = TimingFailureCode | 'access_denied';

/** Turns a file, pasted text or a photo into an upload, and opens its review. */
export function useTimingImport(sessionId: string) {
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const flushQueue = useUploadStore((state) => state.flushQueue);
  const [refusal, setRefusal] = useState<ImportRefusal | null>(null);
  const [readProgress, setReadProgress] = useState<number | null>(null);
  const [photo, setPhoto] = useState<Photo | null>(null);

  useEffect(() => {
    recoverPendingPhoto().then(setPhoto, () => setRefusal('corrupt_image'));
  }, []);

  async function runStep(step: () => Promise<void>) {
    setRefusal(null);
    try {
      await step();
    } catch (error) {
      if (error instanceof PhotoAccessError) setRefusal('access_denied');
      else if (error instanceof TimingError) setRefusal(error.code);
      else throw error;
      setPhoto(null);
    } finally {
      setReadProgress(null);
    }
  }

  function queueUpload(upload: Omit<NewUpload, 'sessionId'>) {
    return runWrite(
      (transaction) => createUpload(transaction, uploadFileStore, { ...upload, sessionId }),
      (uploadId) => {
        void flushQueue();
        setPhoto(null);
        if (navigation.isFocused()) navigation.navigate('TimingReview', { uploadId });
      },
    );
  }

  async function importBytes(bytes: Uint8Array<ArrayBuffer>, fileName: string | null) {
    await queueUpload({ kind: 'csv', fileName, bytes, reading: await readTimingFile(bytes, setReadProgress) });
  }

  return {
    refusal,
    /** The fraction of the file that is read, or `null` while none is being read. */
    readProgress,
    /** The photo that is waiting to be cropped. */
    photo,
    setPhoto,
    importFile: () =>
      runStep(async () => {
        const file = await pickFile();
        if (!file) return;
        if (file.sizeBytes > MAX_FILE_BYTES) throw new TimingError('file_too_large');
        setReadProgress(0);
        await importBytes(await file.readBytes(), file.name);
      }),
    importText: (text: string) => runStep(() => importBytes(new TextEncoder().encode(text), null)),
    choosePhoto: (source: PhotoSource) => runStep(async () => setPhoto(await pickPhoto(source))),
    scanPhoto: (croppedPhoto: Photo, box: CropBox) =>
      runStep(async () =>
        queueUpload({ kind: 'photo', fileName: null, bytes: await prepareScan(croppedPhoto, box), reading: null }),
      ),
  };
}
