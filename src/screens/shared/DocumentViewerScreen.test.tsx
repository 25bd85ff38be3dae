import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { renderScreen, stopApp } from '../../testing/render';

const DOCUMENT = { fileKey: 'file-1', fileName: 'Quote' };

async function renderViewer(prepareDownload = () => undefined, params = DOCUMENT) {
  const services = createMemoryServices();
  const download = jest.spyOn(services.files, 'download');
  prepareDownload(download);
  await renderScreen('DocumentViewer', params, { services });
  return { services, download };
}

test('a document is downloaded once with the session token, and then opens offline', async () => {
  const { services, download } = await renderViewer();
  await screen.findByLabelText('PDF pages');
  await stopApp();
  services.connectivity.setOnline(false);

  await renderScreen('DocumentViewer', DOCUMENT, { services });

  expect(await screen.findByLabelText('PDF pages')).toBeOnTheScreen();
  expect(download.mock.calls.map(([source]) => source)).toEqual([
    { url: 'http://portone.test/files/file-1', headers: { Authorization: 'Bearer session-token' } },
  ]);
});

test('a failed download can be retried', async () => {
  await renderViewer((download) => download.mockRejectedValueOnce(new Error('Connection reset')));
  await screen.findByText(/could not be downloaded/);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('PDF pages')).toBeOnTheScreen();
});

test('a local document opens without a download', async () => {
  const { download } = await renderViewer(undefined, { ...DOCUMENT, localUri: 'memory:quote.pdf' });

  expect(screen.getByLabelText('PDF pages')).toBeOnTheScreen();
  expect(download).not.toHaveBeenCalled();
});

test('the shared file has the extension that other apps need', async () => {
  const { services } = await renderViewer();

  await userEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Quote.pdf' }));
});

test('a PDF that the phone cannot render shows an error', async () => {
  await renderViewer();

  fireEvent(await screen.findByLabelText('PDF pages'), 'error');

  expect(screen.getByText('This PDF could not be shown on this phone.')).toBeOnTheScreen();
});
