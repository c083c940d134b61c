import type { TimingUploadKind } from '@crossweight/core/records/timingUpload';
import { MIME_TYPES } from '@crossweight/core/timing/fileFormats';
import { timingReadingSchema, type TimingReading } from '@crossweight/core/timing/reading';
import { NetworkError, parseResponse, type HttpClient } from './httpClient';
import { postMultipart } from './multipart';

/** Measured from the last progress event, so that a large file on a slow link is not cut off. */
const IDLE_TIMEOUT_MS = 60_000;

export interface TimingUploadRequest {
  id: string;
  sessionId: string;
  kind: TimingUploadKind;
  fileUri: string;
  onProgress: (fraction: number) => void;
}

/** Both methods reject with `ApiError` or `NetworkError`. */
export interface Media {
  /** Stores the file and resolves to what the server read. Repeating a request stores nothing more. */
  uploadTimingFile(request: TimingUploadRequest): Promise<TimingReading>;
  downloadTimingFile(uploadId: string): Promise<Uint8Array<ArrayBuffer>>;
}

function throwNetworkError(cause: unknown): never {
  throw new NetworkError('A request to /timing-uploads received no response.', { cause });
}

/** On Android, `arrayBuffer` resolves with a truncated body when the connection drops. Only the stream rejects. */
async function readResponseBytes({ body }: Response): Promise<Uint8Array<ArrayBuffer>> {
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader?.read(); result && !result.done; result = await reader?.read()) {
    chunks.push(result.value);
  }
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMediaClient({ baseUrl, getAuthorizationHeaders }: HttpClient): Media {
  const url = `${baseUrl}/timing-uploads`;
  return {
    async uploadTimingFile({ fileUri, onProgress, ...fields }) {
      const controller = new AbortController();
      const startIdleTimer = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
      let idleTimer = startIdleTimer();
      const { status, body } = await postMultipart({
        url,
        fields,
        fileUri,
        headers: getAuthorizationHeaders(),
        mimeType: MIME_TYPES[fields.kind],
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(idleTimer);
          idleTimer = startIdleTimer();
          onProgress(fraction);
        },
      })
        .catch(throwNetworkError)
        .finally(() => clearTimeout(idleTimer));
      return timingReadingSchema.parse(parseResponse<{ reading: unknown }>(status, body).reading);
    },

    async downloadTimingFile(uploadId) {
      const response = await fetch(`${url}/${uploadId}/file`, { headers: getAuthorizationHeaders() }).catch(
        throwNetworkError,
      );
      if (!response.ok) return parseResponse<never>(response.status, await response.text());
      return readResponseBytes(response).catch(throwNetworkError);
    },
  };
}
