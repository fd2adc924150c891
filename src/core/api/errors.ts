import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

import type { Error as ApiError } from './generated';

/** An error whose message is written for the parent. */
export class DisplayableError extends Error {}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the API's error body, or undefined when `error` is not an answer from the API. */
export function getApiError(error: unknown): ApiError | undefined {
  const body = isAxiosError<ApiError | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.message === 'string' ? body : undefined;
}

/** Returns true for the API's own 404. A 404 from a proxy says nothing about the resource. */
export function isNotFoundError(error: unknown): boolean {
  return getErrorStatus(error) === HttpStatusCode.NotFound && getApiError(error) !== undefined;
}

/** Rethrows `error` unless it is the API's 404, which for a deletion means success. */
export function ignoreNotFoundError(error: unknown): void {
  if (!isNotFoundError(error)) throw error;
}

/** Returns the sentence that the app shows for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DisplayableError) return error.message;
  if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) {
    return 'That took too long. Please try again.';
  }
  if (isAxiosError(error) && !error.response) {
    return 'We can’t reach Lullaleaf. Check your connection and try again.';
  }
  return getApiError(error)?.message ?? 'Something went wrong on our side. Please try again.';
}
