import { useServices } from '../../context/ServicesContext';
import { signOut } from '../../services/api/generated';
import { endSession } from '../../stores/sessionLifecycle';
import { useAuthorizationHeaders } from './useAuthorizationHeaders';

/** Returns a function that signs out at once, with or without a connection. */
export function useSignOut(): () => void {
  const services = useServices();
  const headers = useAuthorizationHeaders();

  return () => {
    // If revocation fails, the token still leaves the phone and its session expires unused.
    signOut({ headers }).catch(() => undefined);
    void endSession(services, 'signedOut');
  };
}
