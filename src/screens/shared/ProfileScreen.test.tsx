import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { buildSupplier, createMemoryServer } from '../../../dev/memoryServer';
import { useQueueStore } from '../../stores/queue/queueStore';
import { pressButton } from '../../testing/controls';
import { renderTab } from '../../testing/render';

function renderSupplierProfile(overrides = {}) {
  return renderTab('Profile', { server: createMemoryServer({ user: buildSupplier(overrides) }) });
}

test('shows a supplier’s name, company and trade', async () => {
  await renderSupplierProfile();

  expect(screen.getByText('Marco Ferri')).toBeOnTheScreen();
  expect(screen.getByText('Idraulica Ferri')).toBeOnTheScreen();
  expect(screen.getByText('Plumbing')).toBeOnTheScreen();
});

test('an administrator has no availability setting', async () => {
  await renderTab('Profile');

  expect(screen.getByText('Studio Bianchi')).toBeOnTheScreen();
  expect(screen.queryByText('Availability')).toBeNull();
});

test('shows an edited profile after saving', async () => {
  await renderSupplierProfile();

  await pressButton('Edit profile');
  await userEvent.paste(screen.getByLabelText('Phone (optional)'), '+39 333 555 0101');
  await pressButton('Save changes');

  expect(await screen.findByText('+39 333 555 0101')).toBeOnTheScreen();
});

test('refuses a phone number with letters', async () => {
  const { server } = await renderSupplierProfile();

  await pressButton('Edit profile');
  await userEvent.paste(screen.getByLabelText('Phone (optional)'), 'call me');
  await pressButton('Save changes');

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
  expect(server.getRequests('PUT', '/me')).toEqual([]);
});

test('saves the notification toggle', async () => {
  const { server } = await renderSupplierProfile();

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);

  await waitFor(() => expect(server.records.user.notificationsEnabled).toBe(false));
  expect(await screen.findByText('Off. Your lists still update.')).toBeOnTheScreen();
});

test('the notification toggle reverts and says why when offline', async () => {
  const { services } = await renderSupplierProfile();
  act(() => services.connectivity.setOnline(false));

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith(expect.stringMatching(/can’t be reached/)));
  expect(await screen.findByText('Alerts and e-mail about your jobs')).toBeOnTheScreen();
});

test('turning notifications on offers the settings if the phone blocks them', async () => {
  const { services } = await renderSupplierProfile({ notificationsEnabled: false });
  jest.spyOn(services.push, 'requestPermission').mockResolvedValue(false);

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);

  await waitFor(() =>
    expect(services.snackbar.show).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ label: 'Settings' }),
    ),
  );
});

test('a chosen date makes the supplier unavailable until 08:00 on that day', async () => {
  const { server } = await renderSupplierProfile();

  await pressButton(/Availability/);
  await pressButton(/Choose a date/);
  fireEvent(await screen.findByLabelText('Back at work on'), 'confirm', new Date('2099-08-24T15:30:00+02:00'));

  expect(await screen.findByText(/^Unavailable until 24 Aug/)).toBeOnTheScreen();
  expect(server.records.user.unavailableUntil).toBe('2099-08-24T06:00:00.000Z');
});

test('a supplier can become available again', async () => {
  const { server } = await renderSupplierProfile({ unavailableUntil: addDays(new Date(), 3).toISOString() });

  await pressButton(/Availability/);
  await pressButton('I’m available again');

  expect(await screen.findByText('Available for new jobs')).toBeOnTheScreen();
  expect(server.records.user.unavailableUntil).toBeNull();
});

test('unavailability that has passed is not shown', async () => {
  await renderSupplierProfile({ unavailableUntil: '2020-01-01T08:00:00Z' });

  expect(screen.getByText('Available for new jobs')).toBeOnTheScreen();
});

describe('with two queued items, offline', () => {
  beforeEach(async () => {
    const { services } = await renderSupplierProfile();
    const items = ['first', 'second'].map((id) => ({
      id,
      type: 'postUpdate',
      jobId: 'job-1',
      targetId: id,
      update: { status: 'started', note: null, attachments: [] },
      createdAt: '2027-01-04T09:00:00Z',
      isAttempted: false,
      error: null,
    }));
    await act(async () => {
      services.connectivity.setOnline(false);
      useQueueStore.getStore().setState({ items });
    });
  });

  test('the banner counts them', () => {
    expect(screen.getByText('Offline. 2 items will send when you reconnect.')).toBeOnTheScreen();
  });

  test('sign-out warns about them', async () => {
    await pressButton('Sign out');

    expect(screen.getByText('2 items have not been sent')).toBeOnTheScreen();
  });
});
