export type * from '../services/api/generated/types.gen';
export type { ApiError } from '../services/api/apiError';
