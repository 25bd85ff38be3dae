import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/controls';
import { DiscardGuard } from './DiscardGuard';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

function renderFormAndGoBack(enabled) {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => <DiscardGuard enabled={enabled} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.goBack());
  return navigation;
}

test('a form without changes closes at once', () => {
  expect(renderFormAndGoBack(false).getCurrentRoute().name).toBe('List');
});

test('Keep editing leaves the form open', async () => {
  const navigation = renderFormAndGoBack(true);
  await pressButton('Keep editing');
  await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
  expect(navigation.getCurrentRoute().name).toBe('Form');
});

test('Discard closes the form', async () => {
  const navigation = renderFormAndGoBack(true);
  await pressButton('Discard');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('List'));
});
