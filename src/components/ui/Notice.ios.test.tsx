import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

test('VoiceOver announces an error', () => {
  render(<Notice tone="danger" message="Check the marked fields." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Check the marked fields.', {
    queue: true,
  });
});

test('VoiceOver does not announce information', () => {
  render(<Notice tone="info" message="Ring twice." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});
