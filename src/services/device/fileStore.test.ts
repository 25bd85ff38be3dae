import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

const duvri = { directory: 'downloads/user/duvri', name: 'DUVRI Forlì.pdf', mimeType: 'application/pdf' };
const remoteFile = { url: 'https://portone.test/files/key', headers: { Authorization: 'Bearer token' } };

function createPickedFile(content) {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(content);
  return { uri: file.uri, name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: file.size };
}

async function readStoredFile(storedFile) {
  return new File((await fileStore.find(storedFile)).uri).text();
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.removeDirectory('downloads');
});

test('a saved file outlives its source in the cache directory', async () => {
  const pickedFile = createPickedFile('pixels');

  const storedFile = await fileStore.save(pickedFile, 'uploads');
  new File(pickedFile.uri).delete();

  expect(await fileStore.find(storedFile)).toEqual({ ...pickedFile, uri: expect.stringContaining(Paths.document.uri) });
});

test('a stored file holds no absolute path, which an iOS update would change', async () => {
  const storedFile = await fileStore.save(createPickedFile('pixels'), 'uploads');

  expect(JSON.stringify(storedFile)).not.toContain('file:');
});

test('two saved files with one name stay separate', async () => {
  const firstFile = await fileStore.save(createPickedFile('first'), 'uploads');
  const secondFile = await fileStore.save(createPickedFile('second'), 'uploads');

  await fileStore.removeDirectory(firstFile.directory);

  expect(await fileStore.find(firstFile)).toBeNull();
  expect(await readStoredFile(secondFile)).toBe('second');
});

test('a download sends the headers and is found under its name', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  const { uri } = await fileStore.download(remoteFile, duvri);

  expect(downloadFile).toHaveBeenCalledWith(remoteFile.url, expect.anything(), { headers: remoteFile.headers });
  expect(new File(uri).name).toBe('DUVRI Forlì.pdf');
  expect(await fileStore.find(duvri)).toMatchObject({ uri });
});

test('an interrupted download leaves no partial file', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('%PDF-1.7 trunc');
    throw new Error('Connection reset');
  });

  await expect(fileStore.download(remoteFile, duvri)).rejects.toThrow('Connection reset');

  expect(await fileStore.find(duvri)).toBeNull();
  expect(downloadFile.mock.calls[0][1].exists).toBe(false);
});

test('a write decodes base64 and replaces the previous content', async () => {
  await fileStore.write('previous', 'utf8', duvri);
  await fileStore.write(btoa('%PDF'), 'base64', duvri);

  expect(await readStoredFile(duvri)).toBe('%PDF');
});

test("a form part has the shape that React Native's FormData streams from disk", async () => {
  const form = { append: jest.fn() };
  const pickedFile = createPickedFile('pixels');

  await fileStore.appendToForm(form, 'file', pickedFile);

  expect(form.append).toHaveBeenCalledWith('file', { uri: pickedFile.uri, name: 'photo.jpg', type: 'image/jpeg' });
});
