import { screen } from '@testing-library/react-native';

import { buildAdministratorLink, buildSupplier, createMemoryServer, HttpError } from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

function createServer() {
  return createMemoryServer({ user: buildSupplier(), administrators: [buildAdministratorLink()] });
}

async function removeAdministrator(server) {
  await renderScreen('Administrators', undefined, { server });
  await pressButton('Remove Studio Bianchi');
  await pressButton('Yes, remove');
}

test('a removed administrator leaves the list', async () => {
  const server = createServer();

  await removeAdministrator(server);

  expect(await screen.findByText('No administrators yet')).toBeOnTheScreen();
  expect(server.records.administrators).toEqual([]);
});

test('a refused removal shows the server’s message', async () => {
  const server = createServer();
  const refusal = new HttpError(409, { code: 'link_has_open_jobs', message: 'You still have an open job together.' });
  server.addRoute('DELETE', '/administrators/{id}', () => Promise.reject(refusal));

  await removeAdministrator(server);

  expect(await screen.findByText('You still have an open job together.')).toBeOnTheScreen();
});
