import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { updateProfile } from '../../services/api/generated';
import { updateSessionUser } from '../../stores/sessionLifecycle';
import type { ProfileInput } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { useCurrentUser } from '../session/useCurrentUser';

/** Saves the given profile fields and keeps the others. `role` is required only until the user has one. */
export function useUpdateProfile(): UseMutationResult<void, Error, Partial<ProfileInput>> {
  const services = useServices();
  const queryClient = useQueryClient();
  const user = useCurrentUser();

  return useMutation({
    async mutationFn(changes) {
      const role = user.role ?? changes.role;
      if (role === undefined) {
        throw new Error('changes.role is required while user.role is null.');
      }
      const { data } = await updateProfile({ body: { displayName: user.displayName, ...changes, role } });
      // A read that started before this write would restore the old profile.
      await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
      await updateSessionUser(services, data);
    },
  });
}
