import type { MultipartRequest, MultipartResponse } from './multipartTypes';

/** Uses XMLHttpRequest, because `fetch` does not report upload progress. */
export async function postMultipart(request: MultipartRequest): Promise<MultipartResponse> {
  const form = new FormData();
  for (const [name, value] of Object.entries(request.fields)) form.append(name, value);
  const blob = await (await fetch(request.fileUri)).blob();
  form.append('file', new Blob([blob], { type: request.mimeType }));
  request.signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
    xhr.onloadend = () => {
      if (xhr.status === 0) reject(new Error('The request failed or was aborted.'));
      else resolve({ status: xhr.status, body: xhr.responseText });
    };
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}
