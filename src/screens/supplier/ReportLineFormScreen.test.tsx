import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildEditableJob, buildMaterialLine, buildSupplier, createMemoryServer } from '../../../dev/memoryServer';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { pressButton, pressControl } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

const job = buildEditableJob();

/** Opens the form on an Italian phone. */
function renderForm(params, records = {}) {
  const server = createMemoryServer({ user: buildSupplier(), jobs: [job], ...records });
  const services = createMemoryServices({
    localization: { getLocale: () => 'it-IT', getTimeZone: () => 'Europe/Rome' },
  });
  return renderScreen('ReportLineForm', { jobId: job.id, ...params }, { server, services });
}

async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

test('the stepper moves by a quarter hour and stops at 24', async () => {
  await renderForm({ kind: 'labour' });
  await fillField('Hours', '23,5');

  await pressButton('15 minutes more');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('23,75');
  await pressButton('15 minutes more');

  expect(screen.getByRole('button', { name: '15 minutes more' })).toBeDisabled();
});

test('hours can be dated to an earlier day', async () => {
  const { server } = await renderForm({ kind: 'labour' });
  await pressControl('radio', '4 h');
  await pressControl('radio', 'Another day');
  fireEvent(screen.getByLabelText('Day worked'), 'confirm', new Date(2025, 2, 5));

  await pressButton('Add to report');

  await waitFor(() => expect(server.records.reportLines).toMatchObject([{ date: '2025-03-05', hours: 4 }]));
});

test('a suggestion matches without accents or case, and fills in the unit and last price', async () => {
  const materialSuggestions = [
    { description: 'Tubo più lungo', unit: 'm', unitPriceCents: 890 },
    { description: 'Tubo corto', unit: 'pcs', unitPriceCents: 300 },
  ];
  await renderForm({ kind: 'material' }, { materialSuggestions });
  await fillField('Description', 'PIU tubo');

  await pressButton(/Tubo/);

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Tubo più lungo');
  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('m');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('8,90');
});

test('an ambiguous quantity is refused with both readings', async () => {
  await renderForm({ kind: 'material' });

  await fillField('Quantity', '1.250');

  expect(await screen.findByText('1.250 could mean 1250 or 1,25. Type the one you mean.')).toBeOnTheScreen();
});

test('closing with typed text asks first', async () => {
  await renderForm({ kind: 'material' });
  await fillField('Description', 'Tubo');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a line that no longer exists says so', async () => {
  await renderForm({ kind: 'material', lineId: 'deleted-line' });

  expect(await screen.findByText('This line was deleted')).toBeOnTheScreen();
});

test('a line that another phone deletes during an edit is saved as a new line', async () => {
  const line = buildMaterialLine(job);
  const { server } = await renderForm({ kind: 'material', lineId: line.id }, { reportLines: [line] });
  await fillField('Quantity', '4');
  server.records.reportLines = [];
  await act(async () => server.emit({ type: 'change', topics: ['report'], jobId: job.id }));

  await pressButton('Add to report');

  await waitFor(() => expect(server.records.reportLines).toMatchObject([{ quantity: 4, unitPriceCents: 1250 }]));
  expect(server.records.reportLines[0].id).not.toBe(line.id);
});
