import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { ApiError } from '../../services/api/apiError';
import { signIn } from '../../services/api/generated';
import { startSession } from '../../stores/sessionLifecycle';
import { useSessionStore } from '../../stores/sessionStore';

interface SignIn {
  signInWithGoogle: () => void;
  isPending: boolean;
  errorMessage: string | null;
  hasSessionExpired: boolean;
}

export function useSignIn(): SignIn {
  const services = useServices();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const idToken = await services.identity.requestIdToken();
      if (idToken !== null) {
        const { data } = await signIn({ body: { idToken } });
        await startSession(services, data);
      }
    },
    onError: () => services.haptics.play('error'),
  });

  return {
    signInWithGoogle: () => mutate(),
    isPending,
    errorMessage: error && (error instanceof ApiError ? error.message : 'Google sign-in did not finish. Try again.'),
    hasSessionExpired,
  };
}
