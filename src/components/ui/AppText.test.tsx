import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { AppText } from './AppText';

function getLineHeight(fontScale, props) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(<AppText {...props}>Jobs</AppText>);
  return StyleSheet.flatten(screen.getByText('Jobs').props.style).lineHeight;
}

test('text within its scale limit has the line height of its variant', () => {
  expect(getLineHeight(1.3, { variant: 'count' })).toBe(30);
});

test('on Android, text beyond its scale limit has no fixed line height', () => {
  expect(getLineHeight(2, { variant: 'count' })).toBe(Platform.OS === 'android' ? undefined : 30);
});

test('text that shrinks to fit has no fixed line height', () => {
  expect(getLineHeight(1, { variant: 'count', adjustsFontSizeToFit: true })).toBeUndefined();
});

test('aria-live reaches the native view', () => {
  render(<AppText aria-live="polite">January 2027</AppText>);

  expect(screen.getByText('January 2027')).toHaveProp('accessibilityLiveRegion', 'polite');
});
