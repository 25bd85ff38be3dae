import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildJob, buildSupplier, CREATED_AT, createMemoryServer, HttpError } from '../../../dev/memoryServer';
import { enqueueWrite } from '../../stores/queue/queueActions';
import { useQueueStore } from '../../stores/queue/queueStore';
import { pressButton } from '../../testing/controls';
import { buildUpdateWrite } from '../../testing/queue';
import { renderTab } from '../../testing/render';

const offeredJob = buildJob();
const submittedJob = buildJob({ status: 'submitted', acceptedAt: CREATED_AT, workType: 'Heating' });
const declinedJob = buildJob({ status: 'declined', closedAt: CREATED_AT, workType: 'Roofing' });

const createServer = (jobs) => createMemoryServer({ user: buildSupplier(), jobs });
const renderJobsTab = (jobs) => renderTab('Jobs', { server: createServer(jobs) });

const expectHeadings = (expectedHeadings) =>
  waitFor(() =>
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(expectedHeadings),
  );

test('a supplier without jobs is told where they will appear', async () => {
  await renderJobsTab([]);

  expect(await screen.findByText('No jobs yet – administrators will assign them here')).toBeOnTheScreen();
});

test('jobs are grouped as Offered, Active and Completed', async () => {
  await renderJobsTab([declinedJob, submittedJob, offeredJob]);

  await expectHeadings(['Jobs', 'Offered', 'Active', 'Completed']);
});

test('an offer shows its address, damage, type of work and urgency', async () => {
  await renderJobsTab([offeredJob]);

  const card = await screen.findByRole('button', { name: /Condominio Aurora/ });

  for (const text of ['Via Solferino 18, Milano', offeredJob.damageDescription, 'Plumbing', 'Urgent']) {
    expect(card).toHaveTextContent(text, { exact: false });
  }
});

test('a count tile shows only its group', async () => {
  await renderJobsTab([declinedJob, submittedJob, offeredJob]);

  await userEvent.press(await screen.findByRole('button', { name: 'Active: 1' }));

  await expectHeadings(['Jobs', 'Active']);
});

test('search keeps the groups that match', async () => {
  await renderJobsTab([declinedJob, submittedJob, offeredJob]);

  await userEvent.press(screen.getByRole('button', { name: 'Search' }));
  await userEvent.paste(screen.getByLabelText('Search jobs'), 'roof');

  await expectHeadings(['Jobs', 'Completed']);
});

test('a group with further pages hides the groups below it', async () => {
  const server = createServer([]);
  const pages = {
    offered: { items: [offeredJob], nextCursor: '1' },
    active: { items: [submittedJob], nextCursor: null },
  };
  server.addRoute('GET', '/jobs', ({ query }) => pages[query.group] ?? { items: [], nextCursor: null });
  await renderTab('Jobs', { server });

  await screen.findByText('View offer');

  await expectHeadings(['Jobs', 'Offered']);
});

test('a banner leads to the job of a refused update', async () => {
  const { server, services } = await renderJobsTab([declinedJob]);
  server.addRoute('POST', '/jobs/{id}/updates', () => {
    throw new HttpError(409, 'job_cancelled', 'This job was cancelled by the administrator.');
  });
  const queue = { store: useQueueStore.getStore(), files: services.files };
  await act(() => enqueueWrite(queue, { ...buildUpdateWrite('update-1'), jobId: declinedJob.id }));

  await pressButton('1 item could not be sent');

  expect(await screen.findByText('You declined this job')).toBeOnTheScreen();
});

test('opening a job dismisses its notification', async () => {
  const { services } = await renderJobsTab([offeredJob]);
  act(() => services.push.emitMessage({ title: 'Urgent job', body: 'Burst pipe', jobId: offeredJob.id }));
  expect(screen.getByText('Urgent job')).toBeOnTheScreen();

  await pressButton('View offer');

  expect(screen.queryByText('Urgent job')).not.toBeOnTheScreen();
});
