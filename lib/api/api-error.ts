import { type ErrorCode, errorResponseSchema } from '@niblick/domain';
import { isAxiosError } from 'axios';

const OFFLINE_MESSAGE = "You're offline. Check your connection and try again.";
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
/** A reverse proxy sends these when it cannot reach the server. */
const GATEWAY_STATUSES = [502, 503, 504];

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** The request did not reach the server, or timed out. */
export class NetworkError extends Error {}

/** Converts an axios error, which holds the request's token and body, to one that is safe to cache. */
export function toRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const { response } = error;
  if (response === undefined || GATEWAY_STATUSES.includes(response.status)) {
    return new NetworkError(`${error.config?.url} failed: ${error.message}`);
  }
  const body = errorResponseSchema.safeParse(response.data);
  if (!body.success) {
    return new ApiError(response.status, 'internal_error', UNEXPECTED_ERROR_MESSAGE);
  }
  return new ApiError(response.status, body.data.error.code, body.data.error.message);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the text that the user sees for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return OFFLINE_MESSAGE;
  }
  return error instanceof ApiError && error.status < 500 ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
