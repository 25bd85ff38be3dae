import { File, Paths } from 'expo-file-system';

import { installNativeModule } from '../../../dev/testing/nativeModules';

const nativePrint = installNativeModule('ExpoPrint', {
  Orientation: {},
  printToFileAsync: jest.fn(async ({ html }) => {
    const file = new File(Paths.cache, 'random.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }),
});
const nativeSharing = installNativeModule('ExpoSharing', { shareAsync: jest.fn() });
const { print } = jest.requireActual('./print');

test('renders on A4 pages', async () => {
  await print.sharePdf('<p>Aurora</p>', 'QR.pdf');

  expect(nativePrint.printToFileAsync).toHaveBeenCalledWith({ html: '<p>Aurora</p>', width: 595, height: 842 });
});

test('shares the latest rendering as a PDF under the given name', async () => {
  await print.sharePdf('previous', 'Via Roma 12/A.pdf');
  await print.sharePdf('latest', 'Via Roma 12/A.pdf');

  const [uri, options] = nativeSharing.shareAsync.mock.lastCall;
  expect(new File(uri).name).toBe('Via Roma 12_A.pdf');
  expect(await new File(uri).text()).toBe('latest');
  expect(options.mimeType).toBe('application/pdf');
});
