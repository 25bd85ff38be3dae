import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

interface FocusedStatusBarProps {
  style: 'light' | 'dark';
}

/** Styles the status bar only while its screen is focused, since unfocused screens stay mounted. */
export function FocusedStatusBar({ style }: FocusedStatusBarProps): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
