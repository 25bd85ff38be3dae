import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBuilding, buildDuvriVersion, createMemoryServer, HttpError } from '../../../dev/memoryServer';
import { renderTab } from '../../testing/render';

function createServer() {
  return createMemoryServer({
    buildings: [
      buildBuilding({ name: 'Condominio Aurora', duvri: buildDuvriVersion(), openJobCount: 2 }),
      buildBuilding({ name: 'Palazzo Verdi', city: 'Monza' }),
    ],
  });
}

test('the empty state leads to the building form', async () => {
  await renderTab('Buildings');
  await screen.findByText('No buildings yet');

  await userEvent.press(await screen.findByRole('button', { name: 'Add building' }));

  expect(await screen.findByText('New building')).toBeOnTheScreen();
});

test('a card shows whether there is a DUVRI and the number of open jobs', async () => {
  await renderTab('Buildings', { server: createServer() });

  expect(await screen.findByRole('button', { name: /Condominio Aurora/ })).toHaveTextContent(
    /DUVRI on file.*2 open jobs/,
  );
  expect(screen.getByRole('button', { name: /Palazzo Verdi/ })).toHaveTextContent(/No DUVRI/);
});

test('the "Without DUVRI" tile filters the list', async () => {
  await renderTab('Buildings', { server: createServer() });

  await userEvent.press(await screen.findByRole('button', { name: 'Without DUVRI: 1' }));

  await waitFor(() => expect(screen.queryByText('Condominio Aurora')).not.toBeOnTheScreen());
  expect(screen.getByText('Palazzo Verdi')).toBeOnTheScreen();
});

test('search narrows the list', async () => {
  await renderTab('Buildings', { server: createServer() });
  await screen.findByText('Condominio Aurora');

  await userEvent.paste(screen.getByLabelText('Search buildings'), ' monza ');

  await waitFor(() => expect(screen.queryByText('Condominio Aurora')).not.toBeOnTheScreen());
  expect(screen.getByText('Palazzo Verdi')).toBeOnTheScreen();
});

test('Retry loads the list after an error', async () => {
  const server = createServer();
  const failure = new HttpError(503, { code: 'busy', message: 'The server is busy.' });
  const removeFailure = server.addRoute('GET', '/buildings', () => Promise.reject(failure));
  await renderTab('Buildings', { server });
  await screen.findByText('The server is busy.');
  removeFailure();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Palazzo Verdi')).toBeOnTheScreen();
});

test('a building opens from its list entry while its own request is pending', async () => {
  const server = createServer();
  server.addRoute('GET', `/buildings/${server.records.buildings[1].id}`, () => new Promise(() => undefined));
  await renderTab('Buildings', { server });

  await userEvent.press(await screen.findByText('Palazzo Verdi'));

  expect(screen.getByText('20121 Monza (MI)')).toBeOnTheScreen();
});
