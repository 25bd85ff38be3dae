import { renderHook } from '@testing-library/react-native';

import { useServices } from './ServicesContext';

test('useServices throws outside ServicesProvider', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  expect(() => renderHook(() => useServices())).toThrow('ServicesProvider');
});
