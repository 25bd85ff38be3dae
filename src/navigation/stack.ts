import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** The `Stack.Screen` elements of one feature, grouped in a fragment for each audience. */
export interface FeatureScreens {
  shared?: ReactElement;
  admin?: ReactElement;
  supplier?: ReactElement;
}

type RootStack = typeof Stack;

// Types `useNavigation` throughout the app.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
