import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';

import { inviteSupplier, removeSupplier, updateSupplier } from '../../services/api/generated';
import type { SupplierLink, SupplierLinkInput } from '../../types/api';
import { queryKeys } from '../queryKeys';

function invalidateSuppliers(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.suppliers.all });
}

/** Updates the trade and phone number of the link `linkId`, or invites a supplier if it is undefined. */
export function useSaveSupplier(linkId: string | undefined): UseMutationResult<SupplierLink, Error, SupplierLinkInput> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ email, ...changes }) {
      const { data } = await (linkId
        ? updateSupplier({ path: { linkId }, body: changes })
        : inviteSupplier({ body: { ...changes, email } }));
      return data;
    },
    onSuccess(link) {
      queryClient.setQueryData(queryKeys.suppliers.detail(link.id), link);
      invalidateSuppliers(queryClient);
    },
  });
}

export function useRemoveSupplier(linkId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeSupplier({ path: { linkId } }),
    onSuccess: () => invalidateSuppliers(queryClient),
  });
}
