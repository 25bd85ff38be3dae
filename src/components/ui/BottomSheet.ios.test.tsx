import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { BottomSheet } from './BottomSheet';

// This Modal never sends onDismiss by itself.
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'));
jest.useFakeTimers();

test('onHidden waits until iOS has dismissed the view controller', async () => {
  const props = { title: 'Add photos', onClose: jest.fn(), onHidden: jest.fn() };
  render(<BottomSheet {...props} visible />);
  screen.rerender(<BottomSheet {...props} visible={false} />);
  await waitFor(() => expect(screen.queryByText('Add photos')).not.toBeOnTheScreen());
  expect(props.onHidden).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

  expect(props.onHidden).toHaveBeenCalledTimes(1);
});
