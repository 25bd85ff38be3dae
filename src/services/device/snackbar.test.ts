import { NativeModules, Platform } from 'react-native';

const nativeSnackbar = { getConstants: () => ({ LENGTH_SHORT: -1, LENGTH_LONG: 0 }), show: jest.fn() };
NativeModules.RNSnackbar = nativeSnackbar;
const { snackbar } = jest.requireActual('./snackbar');

jest.useFakeTimers();

function getShownSnackbar() {
  jest.runAllTimers();
  const [text, , , , marginBottom, , , , , hasAction, actionText, , onPress] = nativeSnackbar.show.mock.lastCall;
  return { text, marginBottom, hasAction, actionText, onPress };
}

test('shows the message above the bottom bar', () => {
  snackbar.show('Building saved');

  expect(getShownSnackbar()).toMatchObject({ text: 'Building saved', marginBottom: 76, hasAction: false });
});

test('passes the action to the native snackbar', () => {
  const onPress = jest.fn();

  snackbar.show('Line deleted', { label: 'Undo', onPress });

  expect(getShownSnackbar()).toMatchObject({ hasAction: true, actionText: 'Undo', onPress });
});

test('only Android waits for the window of a closed modal to be removed', () => {
  snackbar.show('Job declined');

  expect(nativeSnackbar.show).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  expect(getShownSnackbar()).toMatchObject({ text: 'Job declined' });
});
