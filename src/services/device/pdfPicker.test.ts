import { installNativeModule } from '../../../dev/testing/nativeModules';

const nativePicker = installNativeModule('ExpoDocumentPicker', { getDocumentAsync: jest.fn() });
const pdfPicker = jest.requireActual('./pdfPicker').createPdfPicker(async () => 1234);

test('asks for a readable copy of PDF files only', async () => {
  nativePicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pdfPicker.pickPdfs({ allowsMultiple: true })).toEqual([]);
  expect(nativePicker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ['application/pdf'], multiple: true, copyToCacheDirectory: true }),
  );
});

test('measures a file whose provider gives no size', async () => {
  const asset = { uri: 'file:///cache/1.pdf', name: 'DUVRI.pdf' };
  nativePicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pdfPicker.pickPdfs({ allowsMultiple: false })).toEqual([
    { ...asset, mimeType: 'application/pdf', sizeBytes: 1234 },
  ]);
});
