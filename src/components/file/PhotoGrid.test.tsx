import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { pressButton } from '../../testing/controls';
import { renderComponent } from '../../testing/render';
import { PhotoGrid } from './PhotoGrid';

const PHOTOS = [{ fileKey: 'first' }, { fileKey: 'second' }];

const getImageSources = () => screen.UNSAFE_getAllByType(Image).map((image) => image.props.source);

test('a server photo loads as a thumbnail with the session token', async () => {
  await renderComponent(<PhotoGrid photos={PHOTOS.slice(0, 1)} />);

  expect(getImageSources()).toMatchObject([
    { uri: 'http://portone.test/files/first?thumbnail=true', headers: { Authorization: 'Bearer session-token' } },
  ]);
});

test('the viewer opens at the tapped photo, at full size', async () => {
  await renderComponent(<PhotoGrid photos={PHOTOS} />);

  await pressButton('Photo 2 of 2');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(getImageSources()).toContainEqual(expect.objectContaining({ uri: 'http://portone.test/files/second' }));
});

test('the remove button passes the key of its photo', async () => {
  const onRemove = jest.fn();
  await renderComponent(<PhotoGrid photos={PHOTOS} onRemove={onRemove} />);

  await pressButton('Remove photo 2');

  expect(onRemove).toHaveBeenCalledWith('second');
});

test('a running upload shows its progress', async () => {
  await renderComponent(<PhotoGrid photos={[{ fileKey: 'first', progress: 0.4 }]} />);

  expect(screen.getByRole('progressbar', { name: 'Sending photo 1' })).toHaveAccessibilityValue({ now: 40 });
});
