import { AxiosError } from 'axios';

interface ApiErrorDetails {
  code: string;
  message: string;
  fields?: Record<string, string> | null;
  status?: number;
}

/** The failure of an API request. `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** Validation messages by request field name. */
  readonly fields: Record<string, string>;
  /** HTTP status, or null if no response arrived. */
  readonly status: number | null;

  constructor({ code, message, fields, status }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.fields = fields ?? {};
    this.status = status ?? null;
  }

  /** Whether the same request may succeed later: no response, 408, 429 or 5xx. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function createUnreachableError(): ApiError {
  return new ApiError({
    code: 'unreachable',
    message: 'Portone can’t be reached. Check your connection and try again.',
  });
}

function isErrorBody(body: unknown): body is ApiErrorDetails {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function convertToApiError(error: AxiosError): ApiError {
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return isTimeout
      ? new ApiError({
          code: 'timeout',
          message: 'Portone took too long to answer. Check your connection and try again.',
        })
      : createUnreachableError();
  }
  const { status, data } = error.response;
  // A reverse proxy answers with its own error pages.
  return isErrorBody(data)
    ? new ApiError({ ...data, status })
    : new ApiError({
        code: 'unexpected_response',
        message: 'Portone isn’t available right now. Try again shortly.',
        status,
      });
}
