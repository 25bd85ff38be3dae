import { screen, userEvent } from '@testing-library/react-native';

import { buildAdmin, createMemoryServer, NetworkError } from '../../../dev/memoryServer';
import { renderApp } from '../../testing/render';

function pressContinue() {
  return userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
}

test('exchanges the Google token for a session and opens the tabs', async () => {
  const { server, services } = await renderApp({ signIn: false });

  await pressContinue();

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/google')).toMatchObject([
    { body: { idToken: 'giulia.bianchi@example.com' } },
  ]);
  expect(await services.secureStorage.getItem('session.token')).toBe(server.records.token);
});

test('a user without a role continues to onboarding', async () => {
  await renderApp({ signIn: false, server: createMemoryServer({ user: buildAdmin({ role: null }) }) });

  await pressContinue();

  expect(await screen.findByText('How will you use Portone?')).toBeOnTheScreen();
});

test('cancelling the Google dialog sends nothing and shows no error', async () => {
  const { server, services } = await renderApp({ signIn: false });
  services.identity.requestIdToken.mockResolvedValue(null);

  await pressContinue();

  expect(server.getRequests()).toEqual([]);
  expect(screen.queryByText(/try again/i)).toBeNull();
});

test('a Google error is shown without its technical detail', async () => {
  const { services } = await renderApp({ signIn: false });
  services.identity.requestIdToken.mockRejectedValue(new Error('invalid_grant'));

  await pressContinue();

  expect(await screen.findByText('Google sign-in did not finish. Try again.')).toBeOnTheScreen();
});

test('an unreachable server shows the retry message, and retrying signs in', async () => {
  const { server } = await renderApp({ signIn: false });
  const removeFailure = server.addRoute('POST', '/auth/google', () => Promise.reject(new NetworkError()));

  await pressContinue();
  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  removeFailure();
  await pressContinue();

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});
