import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildEditableJob, buildSupplier, createMemoryServer } from '../../../dev/memoryServer';
import { pressButton, pressControl } from '../../testing/controls';
import { renderScreen, stopApp } from '../../testing/render';

const MEBIBYTE = 1024 * 1024;
const job = buildEditableJob();

const buildPdf = (name, sizeBytes = MEBIBYTE) => ({
  uri: `cache:${name}`,
  name,
  mimeType: 'application/pdf',
  sizeBytes,
});
const findNoteField = () => screen.findByLabelText('Note (optional)');

function renderComposer(options = {}) {
  const server = createMemoryServer({ user: buildSupplier(), jobs: [job] });
  return renderScreen('UpdateComposer', { jobId: job.id }, { server, ...options });
}

async function addDocuments(services, documents) {
  services.pdfPicker.pickPdfs.mockResolvedValueOnce(documents);
  await pressButton('Add documents');
  await screen.findByRole('button', { name: `Open ${documents[0].name}` });
}

test('posts the status, the trimmed note and the uploaded document', async () => {
  const { server, services } = await renderComposer();
  server.addRoute('POST', '/files', () => ({}));
  await pressControl('radio', 'Waiting for parts');
  await userEvent.paste(await findNoteField(), ' The valve is seized. ');
  await addDocuments(services, [buildPdf('Order.pdf')]);

  await pressButton('Post update');

  await waitFor(() => expect(server.records.updates).toHaveLength(1));
  const fileKey = server.getRequests('POST', '/files')[0].body.get('id');
  expect(server.records.updates).toMatchObject([
    { status: 'waiting_parts', note: 'The valve is seized.', attachments: [{ fileKey }] },
  ]);
});

test('the update cannot be posted while its documents are being added', async () => {
  const { services } = await renderComposer();
  services.pdfPicker.pickPdfs.mockReturnValue(new Promise(() => undefined));

  await pressButton('Add documents');

  expect(screen.getByText('Adding your files…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post update' })).toBeDisabled();
});

test('a note over the limit is counted, refused and kept', async () => {
  const { server } = await renderComposer();
  await userEvent.paste(await findNoteField(), 'x'.repeat(1001));

  await pressButton('Post update');

  expect(await screen.findByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  expect(screen.getByText('1001/1000')).toBeOnTheScreen();
  expect(server.records.updates).toEqual([]);
});

test('a document over 20 MB is left out by name', async () => {
  const { services } = await renderComposer();

  await addDocuments(services, [buildPdf('Order.pdf', 20 * MEBIBYTE), buildPdf('Manual.pdf', 20 * MEBIBYTE + 1)]);

  expect(screen.getByText('Manual.pdf was not added: a document can be at most 20 MB.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(1);
});

test('an eleventh document is left out by name', async () => {
  const { services } = await renderComposer();

  await addDocuments(
    services,
    Array.from({ length: 11 }, (_, index) => buildPdf(`${index + 1}.pdf`)),
  );

  expect(screen.getByText('11.pdf was not added: 10 documents is the limit.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(10);
});

test('the draft is restored after a restart', async () => {
  const { services } = await renderComposer();
  await userEvent.paste(await findNoteField(), 'Half written');
  await addDocuments(services, [buildPdf('Order.pdf')]);
  await stopApp();

  // Another storage object makes the stores hydrate again.
  await renderComposer({ services: { ...services, durableStorage: { ...services.durableStorage } } });

  expect(await findNoteField()).toHaveDisplayValue('Half written');
  expect(screen.getByRole('button', { name: 'Open Order.pdf' })).toBeOnTheScreen();
});

test('a draft that was queued but is still in storage is gone after a restart', async () => {
  const { server, services } = await renderComposer();
  const draftKey = `update-drafts.${server.records.user.id}`;
  act(() => services.connectivity.setOnline(false));
  await userEvent.paste(await findNoteField(), 'Already queued');
  const storedDraft = await services.durableStorage.getItem(draftKey);
  await pressButton('Post update');
  await stopApp();
  await services.durableStorage.setItem(draftKey, storedDraft);

  await renderScreen(
    'Updates',
    { jobId: job.id },
    { server, services: { ...services, durableStorage: { ...services.durableStorage } } },
  );

  expect(await screen.findByText('Already queued')).toBeOnTheScreen();
  expect(await services.durableStorage.getItem(draftKey)).not.toContain('Already queued');
});

test('discarding the draft removes its files from the phone', async () => {
  const { services } = await renderComposer();
  const saveFile = jest.spyOn(services.files, 'save');
  await addDocuments(services, [buildPdf('Order.pdf')]);
  const storedFile = await saveFile.mock.results[0].value;

  await pressButton('Discard draft');
  await pressButton('Yes, discard');

  await waitFor(async () => expect(await services.files.find(storedFile)).toBeNull());
});

test('when the phone cannot store the update, the form says so and keeps the note', async () => {
  const { server, services } = await renderComposer();
  await userEvent.paste(await findNoteField(), 'Half written');
  jest.spyOn(services.durableStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Post update');

  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(await findNoteField()).toHaveDisplayValue('Half written');
  expect(server.records.updates).toEqual([]);
});

test('a draft that cannot be stored is not called saved', async () => {
  const { services } = await renderComposer();
  jest.spyOn(services.durableStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await userEvent.paste(await findNoteField(), 'Half written');

  expect(await screen.findByText('Draft not saved. Free some space on this phone.')).toBeOnTheScreen();
  expect(screen.queryByText('Draft saved')).not.toBeOnTheScreen();
});
