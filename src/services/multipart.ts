import { File, UploadType } from 'expo-file-system';
import type { MultipartRequest, MultipartResponse } from './multipartTypes';

export function postMultipart({
  url,
  fields,
  fileUri,
  onProgress,
  ...options
}: MultipartRequest): Promise<MultipartResponse> {
  return new File(fileUri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    // A background session waits for connectivity instead of failing, and the queue has its own retries.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}
