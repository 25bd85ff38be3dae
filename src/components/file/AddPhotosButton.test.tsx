import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { usePhotoPicker } from '../../hooks/file/usePhotoPicker';
import { pressButton } from '../../testing/controls';
import { buildPickedPhoto } from '../../testing/dispatch';
import { renderComponent, stopApp } from '../../testing/render';
import { AddPhotosButton } from './AddPhotosButton';

const onAdd = jest.fn();

function PhotoForm({ directory = 'drafts/a', photoCount = 0 }) {
  return <AddPhotosButton picker={usePhotoPicker({ directory, photoCount, onAdd })} />;
}

async function renderButton(props = {}, services = createMemoryServices()) {
  await renderComponent(<PhotoForm {...props} />, { services });
  return services;
}

async function chooseOrigin(name) {
  await pressButton('Add photos');
  await pressButton(name);
}

/** Ends the app while the camera is open, as Android may, and leaves the photo pending. */
async function interruptCamera() {
  const services = await renderButton();
  services.photoPicker.takePhoto.mockReturnValue(new Promise(() => undefined));
  await chooseOrigin('Take a photo');
  await waitFor(() => expect(services.photoPicker.takePhoto).toHaveBeenCalled());
  await stopApp();
  services.photoPicker.getPendingPhotos.mockResolvedValueOnce([buildPickedPhoto()]);
  return services;
}

test('gallery photos are limited to the remaining count and copied to durable storage', async () => {
  const { photoPicker, files } = await renderButton({ photoCount: 9 });
  photoPicker.pickPhotos.mockResolvedValue([buildPickedPhoto('first.jpg'), buildPickedPhoto('second.jpg')]);

  await chooseOrigin(/Choose from gallery/);

  await waitFor(() => expect(onAdd).toHaveBeenCalled());
  const [photos] = onAdd.mock.lastCall;
  expect(photoPicker.pickPhotos).toHaveBeenCalledWith(1);
  expect(await Promise.all(photos.map((photo) => files.find(photo.localFile)))).toMatchObject([{ name: 'first.jpg' }]);
});

test('an unreadable photo is reported, and the others are added', async () => {
  const { photoPicker } = await renderButton();
  photoPicker.pickPhotos.mockResolvedValue([null, buildPickedPhoto('second.jpg')]);

  await chooseOrigin(/Choose from gallery/);

  expect(await screen.findByText(/^A photo could not be added/)).toBeOnTheScreen();
  await waitFor(() => expect(onAdd.mock.lastCall).toMatchObject([[{ localFile: { name: 'second.jpg' } }]]));
});

test('at ten photos, the limit replaces the button', async () => {
  await renderButton({ photoCount: 10 });

  expect(screen.getByText(/10 photos is the limit/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
});

test('a denied camera leads to the settings', async () => {
  const { photoPicker, links } = await renderButton();
  photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
  await chooseOrigin('Take a photo');

  await pressButton('Open settings');

  expect(links.openSettings).toHaveBeenCalled();
});

test('a failed copy is reported, and the photos before it are kept', async () => {
  const { photoPicker, files } = await renderButton();
  photoPicker.pickPhotos.mockResolvedValue([buildPickedPhoto(), buildPickedPhoto()]);
  const saveFile = files.save;
  jest.spyOn(files, 'save').mockImplementationOnce(saveFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await chooseOrigin(/Choose from gallery/);

  expect(await screen.findByText(/A photo could not be added/)).toBeOnTheScreen();
  expect(onAdd.mock.lastCall[0]).toHaveLength(1);
});

test('a photo pending after a restart goes to the form that opened the camera', async () => {
  await renderButton({}, await interruptCamera());

  await waitFor(() => expect(onAdd).toHaveBeenCalledTimes(1));
});

test('a photo pending after a restart is not taken by another form', async () => {
  const { photoPicker } = await renderButton({ directory: 'drafts/b' }, await interruptCamera());

  expect(photoPicker.getPendingPhotos).not.toHaveBeenCalled();
});
