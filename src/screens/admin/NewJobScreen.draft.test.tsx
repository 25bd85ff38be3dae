import { act, screen, waitFor } from '@testing-library/react-native';

import { buildJob, createMemoryServer, HttpError, NetworkError } from '../../../dev/memoryServer';
import { useJobDraftStore } from '../../stores/jobDraftStore';
import { pressButton, pressControl } from '../../testing/controls';
import { buildPickedPhoto, buildStudioRecords, DAMAGE, fillJob } from '../../testing/dispatch';
import { renderScreen, renderTab, stopApp } from '../../testing/render';

async function startDraft() {
  const environment = await renderScreen('NewJob', undefined, { server: createMemoryServer(buildStudioRecords()) });
  await fillJob();
  return environment;
}

async function reopenScreen(environment, presets = undefined) {
  await stopApp();
  await renderScreen('NewJob', presets, environment);
}

/** Resolves to the stored files. */
async function addPhotos({ services }, photoCount) {
  services.photoPicker.pickPhotos.mockResolvedValue(Array.from({ length: photoCount }, () => buildPickedPhoto()));
  await pressButton('Add photos');
  await pressButton(/Choose from gallery/);
  await screen.findByRole('button', { name: `Remove photo ${photoCount}` });
  return useJobDraftStore
    .getStore()
    .getState()
    .draft.photos.map((photo) => photo.localFile);
}

function failRequest() {
  throw new NetworkError();
}

const getDamageField = () => screen.getByLabelText('What is damaged?');

test('opening the screen without a change saves no draft', async () => {
  await renderScreen('NewJob', { buildingId: 'aurora' }, { server: createMemoryServer(buildStudioRecords()) });

  await screen.findByRole('radio', { name: /Idraulica Ferri/ });

  expect(useJobDraftStore.getStore().getState().draft).toBeNull();
});

test('a reopened draft is announced as such', async () => {
  await reopenScreen(await startDraft());

  expect(screen.getByText(/This is your unsent draft/)).toBeOnTheScreen();
  expect(getDamageField()).toHaveDisplayValue(DAMAGE);
});

test('the Jobs tab leads back to an unsent job', async () => {
  const environment = await startDraft();
  await stopApp();
  await renderTab('Jobs', environment);

  await pressButton(/You have an unsent job/);

  expect(await screen.findByLabelText('What is damaged?')).toHaveDisplayValue(DAMAGE);
});

test('discarding clears the form and deletes the photos', async () => {
  const environment = await startDraft();
  const [photoFile] = await addPhotos(environment, 1);

  await pressButton('Discard draft');
  await pressButton('Discard');

  await waitFor(() => expect(getDamageField()).toHaveDisplayValue(''));
  expect(await environment.services.files.find(photoFile)).toBeNull();
});

test('the job cannot be sent while its photos are being added', async () => {
  const { services } = await startDraft();
  services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => undefined));

  await pressButton('Add photos');
  await pressButton(/Choose from gallery/);

  expect(await screen.findByText('Adding your photos…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send to Idraulica Ferri' })).toBeDisabled();
});

test('the form stays open while its photos are being added', async () => {
  const { services } = await startDraft();
  services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => undefined));
  await pressButton('Add photos');
  await pressButton(/Choose from gallery/);
  await screen.findByText('Adding your photos…');

  await pressButton('Close');

  expect(services.snackbar.show).toHaveBeenCalledWith('One moment: your files are being added.');
  expect(getDamageField()).toBeOnTheScreen();
});

test('sending deletes the draft and its photos', async () => {
  const environment = await startDraft();
  environment.server.addRoute('POST', '/files', () => ({}));
  const [photoFile] = await addPhotos(environment, 1);

  await pressButton('Send to Idraulica Ferri');
  await screen.findByText('Waiting for a reply');
  await reopenScreen(environment);

  expect(getDamageField()).toHaveDisplayValue('');
  expect(await environment.services.files.find(photoFile)).toBeNull();
});

test('a retry keeps the job ID and the supplier, although the ranking has changed', async () => {
  const { server } = await startDraft();
  const restoreRoute = server.addRoute('POST', '/jobs', failRequest);
  server.records.suppliers.reverse();
  await pressButton('Send to Idraulica Ferri');
  await screen.findByRole('radio', { name: /Tubi Russo/ });
  restoreRoute();

  await pressButton('Send to Idraulica Ferri');

  await screen.findByText('Waiting for a reply');
  const [firstRequest, secondRequest] = server.getRequests('POST', '/jobs');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a failed photo is marked, and a retry uploads only that one', async () => {
  const environment = await startDraft();
  const { server } = environment;
  server.addRoute('POST', '/files', jest.fn().mockReturnValueOnce({}).mockImplementationOnce(failRequest));
  await addPhotos(environment, 2);
  await pressButton('Send to Idraulica Ferri');
  await screen.findByRole('button', { name: 'Photo 2 of 2, not sent' });

  await pressButton('Send to Idraulica Ferri');

  await screen.findByText('Waiting for a reply');
  expect(server.getRequests('POST', '/files')).toHaveLength(3);
  expect(server.records.jobs[0].fileKeys).toHaveLength(2);
});

test('a refusal is shown as given, and the text stays', async () => {
  const { server } = await startDraft();
  server.addRoute('POST', '/jobs', () => {
    throw new HttpError(404, { code: 'not_found', message: 'This supplier is not available.' });
  });

  await pressButton('Send to Idraulica Ferri');

  expect(await screen.findByText(/This supplier is not available\./)).toBeOnTheScreen();
  expect(getDamageField()).toHaveDisplayValue(DAMAGE);
});

test('a job whose response was lost is reported as sent', async () => {
  const { server } = await startDraft();
  server.addRoute('POST', '/jobs', ({ body }) => {
    server.records.jobs.push(buildJob(body));
    failRequest();
  });

  await pressButton('Send to Idraulica Ferri');
  await screen.findByText('Job 142 was sent');
  await pressButton('Open job');

  expect(await screen.findByText('Waiting for a reply')).toBeOnTheScreen();
  expect(useJobDraftStore.getStore().getState().draft).toBeNull();
});

test('a chosen supplier who is removed is not replaced by another', async () => {
  const { server } = await startDraft();
  await pressControl('radio', /Termoidraulica Gallo/);

  server.records.suppliers.splice(1, 1);
  act(() => server.emit({ type: 'change', topics: ['suppliers'] }));

  expect(await screen.findByText(/no longer in your list/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send job' })).toBeOnTheScreen();
});

test('opened from another building, the draft can be continued at its own building', async () => {
  await reopenScreen(await startDraft(), { buildingId: 'saffi' });

  await pressButton('Continue draft');

  expect(await screen.findByRole('button', { name: 'Change' })).toHaveTextContent(/Condominio Aurora/);
  expect(getDamageField()).toHaveDisplayValue(DAMAGE);
});

test('opened from another building, the draft can give way to a blank job there', async () => {
  await reopenScreen(await startDraft(), { buildingId: 'saffi' });

  await pressButton('Discard it and start again');

  expect(await screen.findByRole('button', { name: 'Change' })).toHaveTextContent(/Palazzo Saffi/);
  expect(getDamageField()).toHaveDisplayValue('');
});

test('opened from its own building, the draft continues without a question', async () => {
  await reopenScreen(await startDraft(), { buildingId: 'aurora' });

  expect(getDamageField()).toHaveDisplayValue(DAMAGE);
});

test('a draft that cannot be written is not called saved', async () => {
  const { services } = await startDraft();
  jest.spyOn(services.durableStorage, 'setItem').mockRejectedValue(new Error('No space left on device'));

  await pressControl('radio', 'Normal');

  expect(await screen.findByText('Draft not saved')).toBeOnTheScreen();
});

test('a draft that cannot be written can still be sent', async () => {
  const { server, services } = await renderScreen('NewJob', undefined, {
    server: createMemoryServer(buildStudioRecords()),
  });
  jest.spyOn(services.durableStorage, 'setItem').mockRejectedValue(new Error('No space left on device'));
  await fillJob();

  await pressButton(/^Send to /);

  await waitFor(() => expect(server.records.jobs).toMatchObject([{ damageDescription: DAMAGE }]));
});
