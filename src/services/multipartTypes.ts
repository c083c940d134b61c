export interface MultipartRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** Sent as the part named `file`. */
  fileUri: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface MultipartResponse {
  status: number;
  body: string;
}
