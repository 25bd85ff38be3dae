import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAdmin, createMemoryServer, NetworkError } from '../../../dev/memoryServer';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { renderApp } from '../../testing/render';

async function startOnboarding(roleName, services = createMemoryServices()) {
  const server = createMemoryServer({ user: buildAdmin({ role: null, company: null }) });
  await renderApp({ server, services });
  if (roleName) {
    await userEvent.press(screen.getByRole('radio', { name: roleName }));
  }
  return server;
}

function pressContinue() {
  return userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('a role is required', async () => {
  const server = await startOnboarding();

  await pressContinue();

  expect(await screen.findByText('Choose how you will use Portone.')).toBeOnTheScreen();
  expect(server.getRequests('PUT', '/me')).toEqual([]);
});

test('an administrator needs only the name from Google', async () => {
  const server = await startOnboarding(/Administrator/);

  await pressContinue();

  expect(await screen.findByLabelText('Buildings')).toBeOnTheScreen();
  expect(server.records.user).toMatchObject({ role: 'admin', displayName: 'Giulia Bianchi', company: null });
});

test('a supplier needs a company and a trade', async () => {
  await startOnboarding(/Supplier/);

  await pressContinue();

  expect(await screen.findByText('Enter your company name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your trade.')).toBeOnTheScreen();
});

test('a supplier can enter a trade that is not listed', async () => {
  const server = await startOnboarding(/Supplier/);

  await userEvent.paste(screen.getByLabelText('Company'), ' Disinfesta Riva ');
  await userEvent.press(screen.getByRole('radio', { name: 'Other' }));
  await userEvent.paste(screen.getByLabelText('Other trade'), 'Pest control');
  await pressContinue();

  await screen.findByLabelText('Profile');
  expect(server.records.user).toMatchObject({ role: 'supplier', company: 'Disinfesta Riva', trade: 'Pest control' });
});

test('a failed request keeps what was typed', async () => {
  const server = await startOnboarding(/Administrator/);
  server.addRoute('PUT', '/me', () => Promise.reject(new NetworkError()));

  await userEvent.paste(screen.getByLabelText('Studio name (optional)'), 'Studio Bianchi');
  await pressContinue();

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Studio name (optional)')).toHaveDisplayValue('Studio Bianchi');
});

test('notification permission is requested only after onboarding', async () => {
  const services = createMemoryServices();
  const requestPermission = jest.spyOn(services.push, 'requestPermission');
  await startOnboarding(/Administrator/, services);
  expect(requestPermission).not.toHaveBeenCalled();

  await pressContinue();

  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});
