import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildJob, buildSupplier, CREATED_AT, createMemoryServer } from '../../../dev/memoryServer';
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
