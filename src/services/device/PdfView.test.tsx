import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { PdfView } from './PdfView';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: async () => undefined } }));

async function renderNativeView(props) {
  render(<PdfView uri="file:///files/DUVRI%20Forl%C3%AC.pdf" {...props} />);
  return waitFor(() => screen.UNSAFE_getByType('RNPDFPdfView'));
}

test('opens the decoded path and does not trust all certificates', async () => {
  const nativeView = await renderNativeView({});

  expect(nativeView.props).toMatchObject({ path: '/files/DUVRI Forlì.pdf', trustAllCerts: false });
});

test.each([
  ['onLoad', 'loadComplete|12|595|842|[]', [12]],
  ['onPageChange', 'pageChanged|3|12', [3]],
  ['onError', 'error|Invalid PDF', []],
])('calls %s for the native event %s', async (propName, message, expectedArguments) => {
  const handler = jest.fn();
  const nativeView = await renderNativeView({ [propName]: handler });

  fireEvent(nativeView, 'change', { nativeEvent: { message } });

  expect(handler.mock.calls).toEqual([expectedArguments]);
});
