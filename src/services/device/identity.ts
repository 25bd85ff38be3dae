import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import type { IdentityService } from './types';

/** Runs Google's authorization code flow with PKCE in the system browser. */
export function createGoogleIdentity(clientId: string): IdentityService {
  return {
    async requestIdToken() {
      const redirectUri = `${applicationId}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`Google authorization failed with code ${result.error?.code}.`);
      }
      if (result.type !== 'success') {
        return null;
      }

      const { code } = result.params;
      if (code === undefined || request.codeVerifier === undefined) {
        throw new Error('Google authorization succeeded without a code or code_verifier.');
      }
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
        discovery,
      );
      if (idToken === undefined) {
        throw new Error("Google's token response has no id_token.");
      }
      return idToken;
    },
  };
}
