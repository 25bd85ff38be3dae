import { render, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const nativeDialog = { open: jest.fn(), dismiss: jest.fn() };
Object.assign(NativeModules, {
  RNCDatePicker: nativeDialog,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
const { DateTimePicker } = jest.requireActual('./DateTimePicker');

const props = { title: 'Date', mode: 'date', value: new Date(2027, 2, 1), onConfirm: jest.fn(), onCancel: jest.fn() };

test('confirms the date chosen in the dialog', async () => {
  const chosenDate = new Date(2027, 2, 15);
  nativeDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: chosenDate.getTime(), utcOffset: 60 });

  render(<DateTimePicker {...props} />);

  await waitFor(() => expect(props.onConfirm).toHaveBeenCalledWith(chosenDate));
});

test('cancels when the dialog is dismissed', async () => {
  nativeDialog.open.mockResolvedValue({ action: 'dismissedAction' });

  render(<DateTimePicker {...props} />);

  await waitFor(() => expect(props.onCancel).toHaveBeenCalledTimes(1));
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('does not reopen the dialog when its parent renders again', () => {
  nativeDialog.open.mockReturnValue(new Promise(() => undefined));

  const { rerender } = render(<DateTimePicker {...props} />);
  rerender(<DateTimePicker {...props} value={new Date()} onConfirm={jest.fn()} />);

  expect(nativeDialog.open).toHaveBeenCalledTimes(1);
});
