import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildJob, createMemoryServer } from '../../dev/memoryServer';
import { renderApp } from '../testing/render';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// A closed job is absent from the Jobs tab's first list, so its heading can come only from its own screen.
const job = buildJob({ status: 'closed', closedAt: '2027-01-05T09:00:00Z' });
const pushEvent = {
  type: 'push',
  id: 'message-1',
  title: 'Job accepted',
  body: 'Idraulica Ferri is on the way',
  jobId: job.id,
};

function renderWithJob(options = {}) {
  return renderApp({ server: createMemoryServer({ jobs: [job] }), ...options });
}

function findJobHeading() {
  return screen.findByRole('heading', { name: 'Job 142' });
}

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('the link that launched the app opens its job', async () => {
  Linking.getInitialURL.mockResolvedValue(`portone://jobs/${job.id}`);

  await renderWithJob();

  expect(await findJobHeading()).toBeOnTheScreen();
});

test('a link opens its job while the app is running', async () => {
  await renderWithJob();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  act(() => handleUrl({ url: `portone://jobs/${job.id}` }));

  expect(await findJobHeading()).toBeOnTheScreen();
});

test('a link opened while signed out opens its job after sign-in', async () => {
  Linking.getInitialURL.mockResolvedValue(`portone://jobs/${job.id}`);
  await renderWithJob({ signIn: false });

  await userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));

  expect(await findJobHeading()).toBeOnTheScreen();
});

test('a notification for the job on screen does not open it twice', async () => {
  const { services } = await renderWithJob();
  act(() => services.push.openNotification(job.id));
  await findJobHeading();

  act(() => services.push.openNotification(job.id));
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('a push event shows a banner that opens its job', async () => {
  const { server } = await renderWithJob();

  act(() => server.emit(pushEvent));
  await userEvent.press(await screen.findByRole('button', { name: /Job accepted/ }));

  expect(await findJobHeading()).toBeOnTheScreen();
  expect(screen.queryByText(pushEvent.body)).toBeNull();
});

test('the banner disappears by itself', async () => {
  const { server } = await renderWithJob();

  act(() => server.emit(pushEvent));
  await screen.findByText(pushEvent.body);

  await waitFor(() => expect(screen.queryByText(pushEvent.body)).not.toBeOnTheScreen());
});

test('a render error shows the recovery screen, and reloading discards the data that caused it', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const server = createMemoryServer({ jobs: [buildJob({ building: null })] });
  server.addRoute('GET', '/jobs', () => ({ items: server.records.jobs, nextCursor: null }));
  await renderApp({ server });
  await screen.findByText('Something went wrong');
  server.records.jobs = [buildJob()];

  await userEvent.press(screen.getByRole('button', { name: 'Reload Portone' }));

  expect(await screen.findByText('Condominio Aurora')).toBeOnTheScreen();
  consoleError.mockRestore();
});
