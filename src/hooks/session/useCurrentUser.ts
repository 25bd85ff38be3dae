import { useSession } from '../../context/SessionContext';
import type { User } from '../../types/api';

export function useCurrentUser(): User {
  return useSession().user;
}
