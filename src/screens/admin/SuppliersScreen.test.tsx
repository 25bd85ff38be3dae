import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildInvitedLink, buildSupplierLink, createMemoryServer } from '../../../dev/memoryServer';
import { renderTab } from '../../testing/render';

function renderSuppliers(suppliers) {
  return renderTab('Suppliers', { server: createMemoryServer({ suppliers }) });
}

test('a card shows the number of active jobs', async () => {
  await renderSuppliers([buildSupplierLink({ activeJobCount: 2 })]);

  expect(await screen.findByRole('button', { name: /Idraulica Ferri/ })).toHaveTextContent(/2 active jobs/);
});

test('a card shows until when the supplier is unavailable', async () => {
  await renderSuppliers([buildSupplierLink({ unavailableUntil: '2099-08-24T06:00:00Z' })]);

  expect(await screen.findByText(/^Unavailable until 24 Aug/)).toBeOnTheScreen();
});

test('the "Not joined yet" tile filters the list', async () => {
  await renderSuppliers([buildSupplierLink(), buildInvitedLink({ email: 'riva@example.com' })]);

  await userEvent.press(await screen.findByRole('button', { name: 'Not joined yet: 1' }));

  await waitFor(() => expect(screen.queryByText('Idraulica Ferri')).not.toBeOnTheScreen());
  expect(screen.getByText('riva@example.com')).toBeOnTheScreen();
});

test('an invited address is normalized and listed as Invited', async () => {
  await renderSuppliers([]);
  await screen.findByText('No suppliers yet');

  await userEvent.press(screen.getByRole('button', { name: 'Add supplier' }));
  await userEvent.paste(screen.getByLabelText('E-mail address'), ' Riva@Example.com ');
  await userEvent.press(screen.getByRole('radio', { name: 'Electrical' }));
  await userEvent.press(screen.getByRole('button', { name: 'Send invitation' }));

  expect(await screen.findByRole('button', { name: /riva@example\.com/ })).toHaveTextContent(/Electrical.*Invited/);
});

test('an invitation needs an e-mail address and a trade', async () => {
  const { server } = await renderSuppliers([buildSupplierLink()]);

  await userEvent.press(screen.getByRole('button', { name: 'Add supplier' }));
  await userEvent.paste(screen.getByLabelText('E-mail address'), 'Paolo Riva');
  await userEvent.press(screen.getByRole('button', { name: 'Send invitation' }));

  expect(await screen.findByText('Choose a trade.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(server.getRequests('POST', '/suppliers')).toEqual([]);
});
