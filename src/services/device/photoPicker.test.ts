import { installNativeModule } from '../../../dev/testing/nativeModules';

const nativePicker = installNativeModule('ExponentImagePicker', {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
});

// A URI such as "4000x3000.heic" stands for an image of that size and format.
function createManipulatorContext(uri) {
  let [width, height] = uri.match(/\d+/g).map(Number);
  const context = {
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [width * scale, height * scale];
      return context;
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({ uri: `${width}x${height}.${format}` }),
      release: jest.fn(),
    }),
    release: jest.fn(),
  };
  return context;
}

installNativeModule('ExpoImageManipulator', { manipulate: createManipulatorContext });
const photoPicker = jest.requireActual('./photoPicker').createPhotoPicker(async () => 1234);

function createResult(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

test.each([
  ['4000x3000.heic', '2048x1536.jpeg'],
  ['3000x4000.jpeg', '1536x2048.jpeg'],
  ['800x600.png', '800x600.jpeg'],
])('converts %s to %s', async (pickedUri, expectedUri) => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue(createResult(pickedUri));

  expect(await photoPicker.pickPhotos(10)).toEqual([
    { uri: expectedUri, name: expect.stringMatching(/\.jpg$/), mimeType: 'image/jpeg', sizeBytes: 1234 },
  ]);
});

test('an unreadable photo does not discard the others', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue(createResult('truncated.jpeg', '800x600.png'));

  expect(await photoPicker.pickPhotos(10)).toMatchObject([null, { uri: '800x600.jpeg' }]);
});

test('returns at most maxCount photos when the system picker ignores the limit', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue(createResult('1x1.png', '2x2.png', '3x3.png'));

  expect(await photoPicker.pickPhotos(2)).toHaveLength(2);
  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 2 }));
});

test('returns no photo when the picker is cancelled', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(10)).toEqual([]);
});

test('converts a photo from the camera', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  nativePicker.launchCameraAsync.mockResolvedValue(createResult('4000x3000.jpeg'));

  expect(await photoPicker.takePhoto()).toMatchObject({ status: 'granted', photos: [{ uri: '2048x1536.jpeg' }] });
});

test('reports a denied permission without opening the camera', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports the storage permission that Android 9 requires as denied too', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  nativePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
});

test('recovers a photo that was taken before the activity was destroyed', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue(createResult('4000x3000.jpeg'));

  expect(await photoPicker.getPendingPhotos()).toMatchObject([{ uri: '2048x1536.jpeg' }]);
});

test.each([null, { code: 'ERR_PICKER', message: 'Failed' }])('has no pending photo for result %j', async (result) => {
  nativePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingPhotos()).toEqual([]);
});
