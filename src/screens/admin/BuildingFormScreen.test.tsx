import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBuilding, createMemoryServer, HttpError, NetworkError } from '../../../dev/memoryServer';
import { renderScreen } from '../../testing/render';

const VALID_FIELDS = {
  Name: 'Palazzo Verdi',
  'Street and number': 'Via Po 3',
  City: 'Roma',
  Postcode: '00198',
  Province: 'RM',
};

async function submitBuilding(fields = {}, server = createMemoryServer()) {
  await renderScreen('BuildingForm', undefined, { server });
  for (const [label, text] of Object.entries({ ...VALID_FIELDS, ...fields })) {
    await userEvent.paste(screen.getByLabelText(label), text);
  }
  await userEvent.press(screen.getByRole('button', { name: 'Save building' }));
  return server;
}

test('a new building opens after it is saved', async () => {
  await submitBuilding();

  expect(await screen.findByRole('button', { name: 'Edit building' })).toBeOnTheScreen();
  expect(screen.getByText('00198 Roma (RM)')).toBeOnTheScreen();
});

test('spaces and letter case are normalized', async () => {
  const server = await submitBuilding({ Name: ' Palazzo Verdi ', Postcode: '00 198', Province: 'rm ' });

  await screen.findByRole('button', { name: 'Edit building' });
  expect(server.records.buildings).toMatchObject([
    { name: 'Palazzo Verdi', postcode: '00198', province: 'RM', accessNotes: null },
  ]);
});

test.each([
  ['Name', '   ', 'Enter the building’s name.'],
  ['Name', 'x'.repeat(121), 'Use at most 120 characters.'],
  ['Postcode', '198', 'Enter five digits, such as 20121.'],
  ['Province', 'Roma', 'Enter two letters, such as MI.'],
])('an invalid %s is refused (%#)', async (label, text, message) => {
  const server = await submitBuilding({ [label]: text });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(server.getRequests('POST', '/buildings')).toEqual([]);
});

test('a field error from the server is shown under its field', async () => {
  const server = createMemoryServer();
  const body = { code: 'invalid_input', message: 'City: Not valid.', fields: { city: 'Not valid.' } };
  server.addRoute('POST', '/buildings', () => Promise.reject(new HttpError(422, body)));

  await submitBuilding({}, server);

  await waitFor(() => expect(screen.getByLabelText('City')).toHaveProp('accessibilityHint', 'Not valid.'));
});

test('a retry sends the same ID', async () => {
  const server = createMemoryServer();
  const removeFailure = server.addRoute('POST', '/buildings', () => Promise.reject(new NetworkError()));
  await submitBuilding({}, server);
  await screen.findByText(/can’t be reached/);
  removeFailure();

  await userEvent.press(screen.getByRole('button', { name: 'Save building' }));

  await screen.findByRole('button', { name: 'Edit building' });
  const [firstRequest, secondRequest] = server.getRequests('POST', '/buildings');
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test('a correction made after a lost response is saved', async () => {
  const server = createMemoryServer();
  server.addRoute('POST', '/buildings', ({ body }) => {
    if (server.records.buildings.length > 0) {
      return server.records.buildings[0];
    }
    server.records.buildings.push(buildBuilding(body));
    throw new NetworkError();
  });
  await submitBuilding({}, server);
  await screen.findByText(/can’t be reached/);

  await userEvent.paste(screen.getByLabelText('Street and number'), 'Via Po 30');
  await userEvent.press(screen.getByRole('button', { name: 'Save building' }));

  await screen.findByRole('button', { name: 'Edit building' });
  expect(server.records.buildings).toMatchObject([{ street: 'Via Po 30' }]);
});

test('editing starts from the saved values', async () => {
  const building = buildBuilding();
  const server = createMemoryServer({ buildings: [building] });
  const { services } = await renderScreen('BuildingForm', { buildingId: building.id }, { server });

  await userEvent.paste(await screen.findByLabelText('Access notes (optional)'), 'Key in box 4');
  await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('Building saved'));
  expect(building).toMatchObject({ name: 'Condominio Aurora', accessNotes: 'Key in box 4' });
});

test('closing with typed text asks first', async () => {
  await renderScreen('BuildingForm', undefined);
  await userEvent.paste(screen.getByLabelText('Name'), 'Palazzo Verdi');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
