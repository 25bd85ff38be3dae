import { NativeModules } from 'react-native';

const nativeSnackbar = { getConstants: () => ({ LENGTH_SHORT: -1, LENGTH_LONG: 0 }), show: jest.fn() };
NativeModules.RNSnackbar = nativeSnackbar;
const { snackbar } = jest.requireActual('./snackbar');

function getShownSnackbar() {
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
