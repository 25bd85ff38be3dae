import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildJob,
  buildOpenVisit,
  buildSupplier,
  CREATED_AT,
  createMemoryServer,
  HttpError,
  NetworkError,
} from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

const buildOffer = (overrides = {}) => buildJob({ allowedActions: ['accept', 'decline'], ...overrides });
const buildActiveJob = (overrides = {}) =>
  buildJob({
    status: 'active',
    acceptedAt: CREATED_AT,
    allowedActions: ['set_arrival', 'scan', 'submit_statement'],
    ...overrides,
  });

async function renderJob(job, visits = []) {
  const server = createMemoryServer({ user: buildSupplier(), jobs: [job], visits });
  const environment = await renderScreen('JobDetail', { jobId: job.id }, { server });
  await screen.findByText(job.damageDescription);
  return environment;
}

const pressRadio = (name) => userEvent.press(screen.getByRole('radio', { name }));

describe('an offer', () => {
  test('is marked as seen once', async () => {
    const { server } = await renderJob(buildOffer());

    await pressRadio('1 hour');

    expect(server.getRequests('POST', '/jobs/{id}/seen')).toHaveLength(1);
  });

  test('closes the decline sheet when it is cancelled', async () => {
    const job = buildOffer();
    const { server } = await renderJob(job);
    await pressButton('Decline');

    server.records.jobs = [{ ...job, status: 'cancelled', cancelCause: 'admin', allowedActions: [] }];
    act(() => server.emit({ type: 'change', topics: ['job'], jobId: job.id }));

    await waitFor(() => expect(screen.queryByText('Decline this job?')).not.toBeOnTheScreen());
  });

  test('shows its deadline', async () => {
    await renderJob(buildOffer({ offerExpiresAt: '2027-01-04T09:10:00Z' }));

    expect(screen.getByText(/^Reply by .*10:10 or it goes to another supplier$/)).toBeOnTheScreen();
  });

  test('hands the full address to the maps app', async () => {
    const { services } = await renderJob(buildOffer());

    await pressButton('Open in maps');

    expect(services.links.openMaps).toHaveBeenCalledWith('Via Solferino 18, 20121 Milano (MI)');
  });

  test('says so when no maps app opens', async () => {
    const { services } = await renderJob(buildOffer());
    services.links.openMaps.mockRejectedValue(new Error('No activity found'));

    await pressButton('Open in maps');

    expect(services.snackbar.show).toHaveBeenCalledWith('No maps app could open this address.');
  });

  test.each([
    [null, null],
    ['Later', null],
    ['2 hours', 120],
  ])('accepted with the estimate %s sends %s minutes', async (label, arrivalMinutes) => {
    const { server } = await renderJob(buildOffer());

    if (label) {
      await pressRadio(label);
    }
    await pressButton('Accept job');

    await screen.findByText('The job is yours');
    expect(server.getRequests('POST', '/jobs/{id}/accept')).toMatchObject([{ body: { arrivalMinutes } }]);
  });

  test('once accepted is confirmed with address, damage, type of work and access notes', async () => {
    const job = buildOffer();
    const { server, services } = await renderJob(job);
    server.records.jobs[0].accessNotes = 'Cellar key is in box 4.';

    await pressButton('Accept job');

    await screen.findByText('The job is yours');
    for (const text of ['Via Solferino 18', job.damageDescription, 'Plumbing', 'Cellar key is in box 4.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(services.haptics.play).toHaveBeenCalledWith('success');
  });

  test('accepted too late explains what happened', async () => {
    const { server } = await renderJob(buildOffer());
    Object.assign(server.records.jobs[0], { status: 'cancelled', cancelCause: 'timeout', allowedActions: [] });
    server.addRoute('POST', '/jobs/{id}/accept', () =>
      Promise.reject(new HttpError(409, { code: 'job_cancelled', message: 'The time to reply ran out.' })),
    );

    await pressButton('Accept job');

    expect(await screen.findByText('Offer expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept job' })).toBeNull();
  });

  test('cannot be declined without a reason', async () => {
    const { server } = await renderJob(buildOffer());

    await pressButton('Decline');
    await pressButton('Decline job');

    expect(screen.getByRole('button', { name: 'Decline job' })).toBeDisabled();
    expect(server.getRequests('POST', '/jobs/{id}/decline')).toEqual([]);
  });

  test('declined with a reason closes with a confirmation', async () => {
    const { server, services } = await renderJob(buildOffer());

    await pressButton('Decline');
    await pressRadio('Too far away');
    await pressButton('Decline job');

    await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('Job declined'));
    expect(server.getRequests('POST', '/jobs/{id}/decline')).toMatchObject([{ body: { reason: 'Too far away' } }]);
  });

  test('keeps the typed reason when declining fails', async () => {
    const { server } = await renderJob(buildOffer());
    server.addRoute('POST', '/jobs/{id}/decline', () => Promise.reject(new NetworkError()));

    await pressButton('Decline');
    await userEvent.paste(screen.getByLabelText('Reason'), 'The van is being repaired');
    await pressButton('Decline job');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The van is being repaired');
  });

  test('cancelled while open shows the administrator’s reason', async () => {
    const job = buildOffer();
    const { server } = await renderJob(job);

    Object.assign(job, {
      status: 'cancelled',
      cancelCause: 'admin',
      cancelReason: 'Sent by mistake',
      allowedActions: [],
    });
    act(() => server.emit({ type: 'change', topics: ['job'], jobId: job.id }));

    expect(await screen.findByText('The administrator cancelled this job: Sent by mistake')).toBeOnTheScreen();
  });
});

describe('an active job', () => {
  test('lets the supplier give an arrival estimate', async () => {
    const { server } = await renderJob(buildActiveJob());

    await pressButton(/No arrival estimate/);
    await pressRadio('30 min');
    await pressButton('Update estimate');

    expect(await screen.findByText(/^Arriving by/)).toBeOnTheScreen();
    expect(server.getRequests('PUT', '/jobs/{id}/arrival')).toMatchObject([{ body: { arrivalMinutes: 30 } }]);
  });

  test('offers to check in before a visit', async () => {
    await renderJob(buildActiveJob());

    expect(screen.getByRole('button', { name: 'Scan to check in' })).toBeOnTheScreen();
  });

  test('shows the timer and offers to check out during a visit', async () => {
    const job = buildActiveJob({ onSiteSince: new Date().toISOString() });
    await renderJob(job, [buildOpenVisit(job)]);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan to check out' })).toBeOnTheScreen();
  });

  describe('with a cached open visit older than 14 hours', () => {
    function renderOverdueVisit() {
      const job = buildActiveJob({
        onSiteSince: CREATED_AT,
        visits: { count: 1, totalSeconds: 0, autoClosedCount: 0 },
      });
      return renderJob(job, [buildOpenVisit(job, { checkInAt: CREATED_AT })]);
    }

    test('offers to check in while offline', async () => {
      const { services } = await renderOverdueVisit();

      act(() => services.connectivity.setOnline(false));

      expect(screen.getByRole('button', { name: 'Scan to check in' })).toBeOnTheScreen();
    });

    test('counts it as auto-closed while offline', async () => {
      const { services } = await renderOverdueVisit();

      act(() => services.connectivity.setOnline(false));

      expect(screen.getByText('1 visit · 14 h · 1 auto-closed')).toBeOnTheScreen();
    });

    test('offers to check out while the server says that it is open', async () => {
      await renderOverdueVisit();

      expect(screen.getByRole('button', { name: 'Scan to check out' })).toBeOnTheScreen();
    });
  });

  test('shows the comment of a returned statement', async () => {
    await renderJob(buildActiveJob({ returnComment: 'Please list the cable by the metre.' }));

    expect(screen.getByText('Please list the cable by the metre.')).toBeOnTheScreen();
  });

  test('points out an unread DUVRI', async () => {
    const duvri = {
      id: 'version-1',
      fileKey: 'file-1',
      fileName: 'DUVRI.pdf',
      sizeBytes: 1,
      sha256: '',
      uploadedAt: CREATED_AT,
      ackAt: null,
    };
    await renderJob(buildActiveJob({ duvri }));

    expect(screen.getByText('Not read yet · version of 4 Jan 2027')).toBeOnTheScreen();
  });
});
