import { act, screen } from '@testing-library/react-native';

import {
  buildAdmin,
  buildJob,
  buildOpenVisit,
  buildSupplier,
  buildVisit,
  createMemoryServer,
} from '../../../dev/memoryServer';
import { renderScreen } from '../../testing/render';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-05T10:00:00Z'), advanceTimers: true });
});

afterEach(() => {
  jest.useRealTimers();
});

function renderVisits(user, job, visits) {
  return renderScreen('JobVisits', { jobId: job.id }, { server: createMemoryServer({ user, jobs: [job], visits }) });
}

describe.each([buildAdmin(), buildSupplier()])('for the $role', (user) => {
  test('a visit shows both times and its duration', async () => {
    const job = buildJob();

    await renderVisits(user, job, [buildVisit(job)]);

    expect(await screen.findByLabelText('Check-in: 08:15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Check-out: 10:41')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 2 h 26 min')).toBeOnTheScreen();
  });

  test.each([
    ['Auto-closed after 14 h', { autoClosed: true }],
    ['Closed by cancellation', { closedByCancellation: true }],
    ['No DUVRI on file', { duvriOnFile: false }],
  ])('"%s" marks only the visit that has the flag', async (label, flag) => {
    const job = buildJob();

    await renderVisits(user, job, [buildVisit(job), buildVisit(job, flag)]);

    expect(await screen.findAllByText(label)).toHaveLength(1);
  });
});

test('a check-in appears live, with the timer and outside the total', async () => {
  const job = buildJob();
  const { server } = await renderVisits(buildAdmin(), job, []);
  await screen.findByText('No visits recorded');
  const visit = buildOpenVisit(job);

  server.records.visits.push(visit);
  Object.assign(job, { onSiteSince: visit.checkInAt, visits: { ...job.visits, count: 1 } });
  await act(async () => server.emit({ type: 'change', topics: ['job', 'visits'], jobId: job.id }));

  expect(await screen.findByRole('timer')).toHaveTextContent(/On site since.*08:15/);
  expect(screen.getByLabelText('Duration: On site')).toBeOnTheScreen();
  expect(screen.queryByText('Time on site')).not.toBeOnTheScreen();
});

test('offline, the timer gives way to the auto-close when a cached open visit reaches 14 hours', async () => {
  const job = buildJob({ onSiteSince: '2027-01-05T07:15:00Z' });
  const { services } = await renderVisits(buildSupplier(), job, [buildOpenVisit(job)]);
  await screen.findByRole('timer');
  act(() => services.connectivity.setOnline(false));

  jest.setSystemTime(new Date('2027-01-05T21:15:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('With no check-out, the visit ended on 5 Jan, 22:15.')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
});

test('offline, a cached open visit older than 14 hours is listed as auto-closed', async () => {
  const job = buildJob();
  const { services } = await renderVisits(buildSupplier(), job, [
    buildOpenVisit(job, { checkInAt: '2027-01-04T07:15:00Z' }),
  ]);
  await screen.findByLabelText('Duration: On site');

  act(() => services.connectivity.setOnline(false));

  expect(await screen.findByLabelText('Check-out: 22:15')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration: 14 h')).toBeOnTheScreen();
});

test('a supplier who is on site is offered the check-out', async () => {
  const job = buildJob({ status: 'active', allowedActions: ['scan'], onSiteSince: '2027-01-05T07:15:00Z' });

  await renderVisits(buildSupplier(), job, [buildOpenVisit(job)]);

  expect(await screen.findByRole('button', { name: 'Scan to check out' })).toBeOnTheScreen();
});
