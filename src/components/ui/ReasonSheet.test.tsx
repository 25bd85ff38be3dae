import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/controls';
import { ReasonSheet } from './ReasonSheet';

jest.useFakeTimers();

const onConfirm = jest.fn();

function buildSheet(props) {
  return (
    <ReasonSheet
      visible
      required
      title="Decline this job?"
      presets={['Too far away']}
      confirmLabel="Decline job"
      onConfirm={onConfirm}
      onClose={jest.fn()}
      {...props}
    />
  );
}

const renderSheet = (props = {}) => render(buildSheet(props));
const getConfirmButton = () => screen.getByRole('button', { name: 'Decline job' });

test('a required reason of only spaces blocks the confirm button', () => {
  renderSheet();
  fireEvent.changeText(screen.getByLabelText('Reason'), '   ');
  expect(getConfirmButton()).toBeDisabled();
});

test('an optional reason may be empty', async () => {
  renderSheet({ required: false });
  await pressButton('Decline job');
  expect(onConfirm).toHaveBeenCalledWith('');
});

test('the preset and the free text are both sent', async () => {
  renderSheet();
  fireEvent.changeText(screen.getByLabelText('Reason'), ' In Como today ');
  fireEvent.press(screen.getByRole('radio', { name: 'Too far away' }));
  await pressButton('Decline job');
  expect(onConfirm).toHaveBeenCalledWith('Too far away. In Como today');
});

test('a reason over the limit is kept and blocks the confirm button', () => {
  renderSheet();
  fireEvent.changeText(screen.getByLabelText('Reason'), 'a'.repeat(1002));
  expect(screen.getByText('Use at most 1000 characters (2 too many).')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('a'.repeat(1002));
  expect(getConfirmButton()).toBeDisabled();
});

test('the second tap of the double tap that opened the sheet confirms nothing', () => {
  renderSheet({ required: false });
  act(() => jest.advanceTimersByTime(300));
  fireEvent.press(getConfirmButton());
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a closing sheet confirms nothing', () => {
  renderSheet({ required: false });
  act(() => jest.advanceTimersByTime(1000));
  screen.rerender(buildSheet({ required: false, visible: false }));
  fireEvent.press(getConfirmButton());
  expect(onConfirm).not.toHaveBeenCalled();
});
