import { installNativeModule } from '../../../dev/testing/nativeModules';

const nativeHaptics = installNativeModule('ExpoHaptics', { notificationAsync: jest.fn(), selectionAsync: jest.fn() });
const { haptics } = jest.requireActual('./haptics');

test.each(['success', 'warning', 'error'])('plays the %s notification pattern', (feedback) => {
  haptics.play(feedback);

  expect(nativeHaptics.notificationAsync).toHaveBeenCalledWith(feedback);
});

test('plays the selection pattern', () => {
  haptics.play('selection');

  expect(nativeHaptics.selectionAsync).toHaveBeenCalledTimes(1);
});
