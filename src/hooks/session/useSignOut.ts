import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { endSession } from '../../stores/sessionLifecycle';
import { revokeSession } from '../../stores/sessionRevocation';

/** Returns a function that signs out at once, with or without a connection. */
export function useSignOut(): () => void {
  const services = useServices();
  const { token } = useSession();

  return () => {
    void revokeSession(services.secureStorage, token);
    void endSession(services, 'signedOut');
  };
}
