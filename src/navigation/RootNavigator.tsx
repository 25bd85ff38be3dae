import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { useContext, useState, type ReactElement } from 'react';

import { SessionContext } from '../context/SessionContext';
import { usePendingJobNavigation } from '../hooks/shell/usePendingJobNavigation';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { colors } from '../theme';
import { RoleNavigator } from './RoleNavigator';
import { Stack } from './stack';
import type { RootStackParamList } from './types';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
  },
};

interface RootNavigatorProps {
  initialState?: InitialState;
}

/** Shows sign-in, onboarding or the stack of the user's role. */
export function RootNavigator({ initialState }: RootNavigatorProps): ReactElement {
  const session = useContext(SessionContext);
  const role = session?.user.role;
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  usePendingJobNavigation(role && isReady ? navigation : null);

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      {role ? (
        <RoleNavigator role={role} />
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {session ? (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
