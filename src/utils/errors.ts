import type { ApiError } from '../types/api';

/** Whether the server answered that the resource does not exist. A query keeps its cached data after that. */
export function isNotFoundError(error: Error | null): boolean {
  return (error as Partial<ApiError> | null)?.status === 404;
}
