import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { listAdministrators, removeAdministrator } from '../../services/api/generated';
import type { AdministratorLink } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { usePagedList, type PagedListResult } from '../usePagedList';

export function useAdministratorList(): PagedListResult<AdministratorLink> {
  return usePagedList({
    queryKey: queryKeys.administrators,
    fetchPage: async (cursor, signal) => (await listAdministrators({ query: { cursor }, signal })).data,
  });
}

export function useRemoveAdministrator(linkId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeAdministrator({ path: { linkId } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.administrators }),
  });
}
