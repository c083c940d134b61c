import type { UploadFileStore } from '../db/timing/uploadFiles';

const CACHE_NAME = 'crossweight-uploads';

const objectUrls = new Map<string, string>();

export const uploadFileStore: UploadFileStore = {
  async saveFile(fileKey, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${fileKey}`, new Response(bytes));
  },

  async getFileUri(fileKey) {
    const response = await caches.match(`/${fileKey}`, { cacheName: CACHE_NAME });
    if (!response) return null;
    const objectUrl = objectUrls.get(fileKey) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(fileKey, objectUrl);
    return objectUrl;
  },

  async listFileKeys() {
    const cache = await caches.open(CACHE_NAME);
    return (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1));
  },

  async deleteFile(fileKey) {
    URL.revokeObjectURL(objectUrls.get(fileKey) ?? '');
    objectUrls.delete(fileKey);
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${fileKey}`);
  },
};
