import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildInvitedLink, buildJob, buildSupplierLink, createMemoryServer } from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

function renderSupplier(link, jobs = []) {
  return renderScreen(
    'SupplierDetail',
    { linkId: link.id },
    { server: createMemoryServer({ suppliers: [link], jobs }) },
  );
}

test('calls the supplier', async () => {
  const { services } = await renderSupplier(buildSupplierLink({ contactPhone: '+39 333 555 0101' }));

  await pressButton('Call Idraulica Ferri');

  expect(services.links.openDialer).toHaveBeenCalledWith('+39 333 555 0101');
});

test('lists only the jobs of this supplier', async () => {
  await renderSupplier(buildSupplierLink(), [
    buildJob({ workType: 'Lift' }),
    buildJob({ supplierId: 'other', workType: 'Roofing' }),
  ]);

  expect(await screen.findByText(/Lift/)).toBeOnTheScreen();
  expect(screen.queryByText(/Roofing/)).toBeNull();
});

test('a supplier who has not joined cannot be sent a job', async () => {
  await renderSupplier(buildInvitedLink());

  expect(await screen.findByText('Waiting for them to join')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New job' })).toBeNull();
});

test('shows an edited trade after saving', async () => {
  await renderSupplier(buildSupplierLink());

  await pressButton('Edit supplier');
  await userEvent.press(screen.getByRole('radio', { name: 'Heating' }));
  await pressButton('Save changes');

  await screen.findByRole('button', { name: 'Edit supplier' });
  expect(screen.getByText('Heating')).toBeOnTheScreen();
});

test('removes the supplier after confirmation', async () => {
  const { server, services } = await renderSupplier(buildSupplierLink());

  await pressButton('Remove supplier');
  await pressButton('Yes, remove');

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('Supplier removed'));
  expect(server.records.suppliers).toEqual([]);
});

test('a supplier who has left can no longer be sent a job', async () => {
  const { server } = await renderSupplier(buildSupplierLink());
  await screen.findByRole('button', { name: 'New job' });

  server.records.suppliers.length = 0;
  act(() => server.emit({ type: 'change', topics: ['suppliers'] }));

  expect(await screen.findByText('No longer in your list')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New job' })).toBeNull();
});
