import { screen, userEvent } from '@testing-library/react-native';

import { buildInvitedLink, buildSupplierLink, createMemoryServer, NetworkError } from '../../../dev/memoryServer';
import { pressButton, pressControl } from '../../testing/controls';
import { buildStudioRecords, DAMAGE, fillJob } from '../../testing/dispatch';
import { renderScreen } from '../../testing/render';

function renderNewJob(records = {}, presets = undefined) {
  return renderScreen('NewJob', presets, { server: createMemoryServer({ ...buildStudioRecords(), ...records }) });
}

async function sendJob(server, company = 'Idraulica Ferri') {
  await pressButton(`Send to ${company}`);
  await screen.findByText('Waiting for a reply');
  return server.getRequests('POST', '/jobs')[0].body;
}

test('a job is urgent by default, goes to the best supplier and opens its tracking', async () => {
  const { server } = await renderNewJob();
  await fillJob();

  expect(await sendJob(server)).toEqual({
    id: expect.any(String),
    urgency: 'urgent',
    buildingId: 'aurora',
    supplierId: 'ferri',
    workType: 'Plumbing',
    damageDescription: DAMAGE,
    adminNotes: null,
    fileKeys: [],
    fallbackSupplierIds: [],
    offerTimeoutMinutes: null,
  });
});

test('with several buildings, none is preselected and sending asks for one', async () => {
  const { server } = await renderNewJob();
  await userEvent.press(screen.getByLabelText('Plumbing'));
  await userEvent.paste(screen.getByLabelText('What is damaged?'), DAMAGE);

  await pressButton('Send to Idraulica Ferri');

  expect(await screen.findAllByText('Choose the building.')).not.toEqual([]);
  expect(server.getRequests('POST', '/jobs')).toEqual([]);
});

test('the only building is preselected', async () => {
  await renderNewJob({ buildings: buildStudioRecords().buildings.slice(0, 1) });

  expect(await screen.findByRole('button', { name: 'Change' })).toHaveTextContent(/Condominio Aurora/);
});

test('a building without a DUVRI shows a warning', async () => {
  await renderNewJob({}, { buildingId: 'saffi' });

  expect(await screen.findByText(/This building has no DUVRI/)).toBeOnTheScreen();
});

test.each([
  ['   ', 'Describe the damage.'],
  ['x'.repeat(2001), 'Use at most 2,000 characters.'],
])('an invalid description is refused and kept (%#)', async (text, message) => {
  const { server } = await renderNewJob();
  await fillJob();
  await userEvent.paste(screen.getByLabelText('What is damaged?'), text);

  await pressButton('Send to Idraulica Ferri');

  expect(await screen.findAllByText(message)).toHaveLength(2);
  expect(screen.getByLabelText('What is damaged?')).toHaveDisplayValue(text, { normalizer: (value) => value });
  expect(server.getRequests('POST', '/jobs')).toEqual([]);
});

test('the ranking reasons are shown, and only the trade of a supplier without history', async () => {
  const [ferri, gallo] = buildStudioRecords().suppliers;
  await renderNewJob({ suppliers: [{ ...ferri, reasons: ['replies in 3 min', 'knows this building'] }, gallo] });

  await fillJob();

  expect(screen.getByRole('radio', { name: /Ferri/ })).toHaveTextContent(/Replies in 3 min · knows this building/);
  expect(screen.getByRole('radio', { name: /Gallo/ })).toHaveTextContent(/GalloPlumbing\W*$/);
});

test('the only supplier of the trade is listed and selectable although unavailable', async () => {
  const { server } = await renderNewJob({
    suppliers: [
      buildSupplierLink({ supplierId: 'riva', company: 'Elettrica Riva', trade: 'Electrical' }),
      buildSupplierLink({ supplierId: 'conti', company: 'Ascensori Conti', trade: 'Lift' }),
      buildSupplierLink({ supplierId: 'ferri', unavailableUntil: '2999-01-01T08:00:00Z' }),
    ],
  });
  await fillJob();
  expect(screen.getByText('This supplier is listed for Electrical, not Plumbing.')).toBeOnTheScreen();

  await pressControl('radio', /^Unavailable until/);

  expect(await sendJob(server)).toMatchObject({ supplierId: 'ferri' });
});

test('a supplier found by search stays chosen when the type of work changes', async () => {
  const { server } = await renderNewJob();
  await fillJob();
  await pressButton('See all suppliers');
  await userEvent.paste(screen.getByLabelText('Search suppliers'), 'russo');
  await pressControl('radio', /Tubi Russo/);

  await pressControl('radio', 'Heating');

  expect(await sendJob(server, 'Tubi Russo')).toMatchObject({ supplierId: 'russo', workType: 'Heating' });
});

test('when the ranking fails, nobody is preselected and the suppliers stay selectable', async () => {
  const { server } = await renderNewJob();
  await screen.findByRole('radio', { name: /Idraulica Ferri/ });
  server.addRoute('GET', '/suppliers/ranking', () => {
    throw new NetworkError();
  });
  await pressControl('radio', /Condominio Aurora/);
  await userEvent.press(screen.getByLabelText('Plumbing'));
  await userEvent.paste(screen.getByLabelText('What is damaged?'), DAMAGE);
  expect(screen.getByRole('button', { name: 'Send job' })).toBeOnTheScreen();

  await pressControl('radio', /Termoidraulica Gallo/);

  expect(await sendJob(server, 'Termoidraulica Gallo')).toMatchObject({ supplierId: 'gallo' });
});

async function chooseBackups(...companies) {
  await pressButton('Notes and backup suppliers');
  await pressButton('Add backup suppliers');
  for (const company of companies) {
    await pressControl('checkbox', new RegExp(company));
  }
}

test('backups are sent in their order, with the timeout and the notes', async () => {
  const { server } = await renderNewJob();
  await fillJob();
  await chooseBackups('Gallo', 'Russo');
  await pressButton('Done');

  await pressButton('Ask Tubi Russo earlier');
  await pressControl('radio', '30 min');
  await userEvent.paste(screen.getByLabelText('Notes for the supplier (optional)'), ' Ask for the porter. ');

  expect(await sendJob(server)).toMatchObject({
    fallbackSupplierIds: ['russo', 'gallo'],
    offerTimeoutMinutes: 30,
    adminNotes: 'Ask for the porter.',
  });
});

test('neither the first supplier nor a fourth one can be a backup', async () => {
  const extraSuppliers = ['Conti', 'Riva'].map((name) => buildSupplierLink({ supplierId: name, company: name }));
  await renderNewJob({ suppliers: [...buildStudioRecords().suppliers, ...extraSuppliers] });
  await fillJob();

  await chooseBackups('Gallo', 'Russo', 'Conti');

  expect(screen.getByRole('checkbox', { name: /Idraulica Ferri/ })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: /Riva/ })).toBeDisabled();
});

test('a backup who becomes the first supplier leaves the backups', async () => {
  const { server } = await renderNewJob();
  await fillJob();
  await chooseBackups('Gallo', 'Russo');
  await pressButton('Done');

  await pressControl('radio', /Termoidraulica Gallo/);

  expect(await sendJob(server, 'Termoidraulica Gallo')).toMatchObject({ fallbackSupplierIds: ['russo'] });
});

test('without a building, the screen leads to the building form', async () => {
  await renderNewJob({ buildings: [] });

  await pressButton('Add building');

  expect(await screen.findByRole('button', { name: 'Save building' })).toBeOnTheScreen();
});

test('with only invited suppliers, the screen explains the wait and leads to the supplier form', async () => {
  await renderNewJob({ suppliers: [buildInvitedLink()] });
  await screen.findByText('No supplier has joined yet');

  await pressButton('Add supplier');

  expect(await screen.findByRole('button', { name: 'Send invitation' })).toBeOnTheScreen();
});
