import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function acceptsTouches(element: ReactTestInstance | null): boolean {
  return (
    element === null ||
    (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' && acceptsTouches(element.parent))
  );
}

/** Waits until the control exists and accepts touches, which a sheet's footer does once it has opened, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await waitFor(() => expect(acceptsTouches(screen.getByRole(role, { name }))).toBe(true));
  await userEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
