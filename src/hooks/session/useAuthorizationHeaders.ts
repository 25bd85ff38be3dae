import { useMemo } from 'react';

import { useSession } from '../../context/SessionContext';
import { createAuthorizationHeaders } from '../../services/api/apiClient';

/** Returns the headers for requests that bypass the API client, such as images and downloads. */
export function useAuthorizationHeaders(): Record<string, string> {
  const { token } = useSession();
  return useMemo(() => createAuthorizationHeaders(token), [token]);
}
