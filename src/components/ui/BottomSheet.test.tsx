import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { BottomSheet } from './BottomSheet';

test('opening a sheet dismisses the keyboard of the form behind it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<BottomSheet title="Add extra line" visible={false} onClose={jest.fn()} />);

  screen.rerender(<BottomSheet title="Add extra line" visible onClose={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
