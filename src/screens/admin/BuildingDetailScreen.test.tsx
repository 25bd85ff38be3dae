import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBuilding, buildJob, createMemoryServer } from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

function renderBuilding(building, jobs = []) {
  const server = createMemoryServer({ buildings: [building], jobs });
  return renderScreen('BuildingDetail', { buildingId: building.id }, { server });
}

test('shows the access notes', async () => {
  await renderBuilding(buildBuilding({ accessNotes: 'Key in box 4' }));

  expect(await screen.findByText('Key in box 4')).toBeOnTheScreen();
});

test('shows the approved total for the year', async () => {
  await renderBuilding(buildBuilding({ hasJobs: true, year: 2027, approvedTotalCents: 1234567 }));

  expect(await screen.findByText('Approved in 2027')).toBeOnTheScreen();
  expect(screen.getByText('€12,345.67')).toBeOnTheScreen();
});

test('lists only the jobs of this building', async () => {
  const building = buildBuilding({ hasJobs: true });

  await renderBuilding(building, [
    buildJob({ buildingId: building.id, workType: 'Lift' }),
    buildJob({ workType: 'Roofing' }),
  ]);

  expect(await screen.findByText(/Lift/)).toBeOnTheScreen();
  expect(screen.queryByText(/Roofing/)).toBeNull();
});

test('a building with jobs cannot be deleted', async () => {
  await renderBuilding(buildBuilding({ hasJobs: true }));

  expect(await screen.findByText('A building with jobs can’t be deleted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete building' })).toBeNull();
});

test('deleting a building closes its screen', async () => {
  const { server, services } = await renderBuilding(buildBuilding());

  await pressButton('Delete building');
  await pressButton('Yes, delete');

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('Building deleted'));
  expect(server.records.buildings).toEqual([]);
  expect(screen.queryByText('Condominio Aurora')).toBeNull();
});

test('a building deleted on another device no longer offers a job', async () => {
  const { server } = await renderBuilding(buildBuilding());
  await screen.findByRole('button', { name: 'New job' });

  server.records.buildings.length = 0;
  act(() => server.emit({ type: 'change', topics: ['buildings'] }));

  expect(await screen.findByText('This building has been deleted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New job' })).toBeNull();
});
