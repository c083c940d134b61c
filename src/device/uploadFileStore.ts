import { Directory, File, Paths } from 'expo-file-system';
import type { UploadFileStore } from '../db/timing/uploadFiles';

// The document directory, because the system may purge the cache while a photo waits for signal.
const DIRECTORY_NAME = 'uploads';

function getFile(fileKey: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileKey);
}

export const uploadFileStore: UploadFileStore = {
  async saveFile(fileKey, bytes) {
    const file = getFile(fileKey);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },

  async getFileUri(fileKey) {
    const file = getFile(fileKey);
    return file.exists ? file.uri : null;
  },

  async listFileKeys() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteFile(fileKey) {
    const file = getFile(fileKey);
    if (file.exists) file.delete();
  },
};
