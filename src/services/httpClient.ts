import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The server responded with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** No response from our server: offline, timed out, or answered by a proxy or captive portal. */
export class NetworkError extends Error {}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** Sent as JSON. */
  body?: object;
  timeoutMs?: number;
}

export interface HttpClient {
  baseUrl: string;
  getAuthorizationHeaders(): Record<string, string>;
  /** Resolves to the JSON body (`undefined` for 204). Rejects with `ApiError` or `NetworkError`. */
  sendRequest<Body = undefined>(request: HttpRequest): Promise<Body>;
}

export interface TokenSource {
  getToken: () => string | null;
  /** Called when the server responds 401 to a request that carried `token`. */
  onTokenRejected?: (token: string) => Promise<void>;
}

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export function parseResponse<Body>(status: number, text: string): Body {
  let body: unknown;
  try {
    body = status === 204 ? undefined : JSON.parse(text);
  } catch (cause) {
    throw new NetworkError(`Response with status ${status} is not JSON.`, { cause });
  }
  if (status < 400) return body as Body;

  const errorBody = errorBodySchema.safeParse(body);
  if (!errorBody.success) throw new NetworkError(`Response with status ${status} has no API error body.`);
  throw new ApiError(status, errorBody.data.error.code, errorBody.data.error.message);
}

export function createHttpClient(baseUrl: string, { getToken, onTokenRejected }: TokenSource): HttpClient {
  function getAuthorizationHeaders(): Record<string, string> {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function fetchText({ method, path, body, timeoutMs = DEFAULT_TIMEOUT_MS }: HttpRequest) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: { ...getAuthorizationHeaders(), ...(body && { 'Content-Type': 'application/json' }) },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new NetworkError(`${method} ${path} received no response.`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    baseUrl,
    getAuthorizationHeaders,
    async sendRequest<Body>(request: HttpRequest) {
      const token = getToken();
      const { status, text } = await fetchText(request);
      try {
        return parseResponse<Body>(status, text);
      } catch (error) {
        if (token && error instanceof ApiError && error.status === 401) await onTokenRejected?.(token);
        throw error;
      }
    },
  };
}
