import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/controls';
import { DateTimePicker } from './DateTimePicker';

const chosenDate = new Date(2027, 2, 15);
const onConfirm = jest.fn();
const onCancel = jest.fn();

function renderAndChooseDate() {
  render(
    <DateTimePicker title="Date" mode="date" value={new Date(2027, 2, 1)} onConfirm={onConfirm} onCancel={onCancel} />,
  );
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp: chosenDate.getTime(), utcOffset: 60 },
  });
}

beforeEach(() => jest.useFakeTimers());

test('Done confirms the chosen date', async () => {
  renderAndChooseDate();

  await pressButton('Done');

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(chosenDate));
});

test('Close discards the chosen date', async () => {
  renderAndChooseDate();

  await pressButton('Close');

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  expect(onConfirm).not.toHaveBeenCalled();
});
