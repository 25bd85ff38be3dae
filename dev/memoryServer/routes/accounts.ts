import type { ProfileInput, PushTokenInput, SignInResult } from '../../../src/types/api';
import type { MemoryRecords } from '../records';
import type { Router } from '../router';

export function addAccountRoutes({ addRoute }: Router, records: MemoryRecords): void {
  addRoute('POST', '/auth/google', (): SignInResult => ({ token: records.token, user: records.user }));
  addRoute('POST', '/auth/sign-out', () => undefined);
  addRoute('GET', '/me', () => records.user);
  addRoute<ProfileInput>('PUT', '/me', ({ body }) => Object.assign(records.user, body));
  addRoute<PushTokenInput>('PUT', '/me/push-token', ({ body }) => void Object.assign(records.user, body));
}
