import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/ui';
import { colors, layout } from '../../theme';

/** Replaces the navigator after a render error, so it uses no component that needs navigation. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <EmptyState
        icon="construct"
        tone="warning"
        title="Something went wrong"
        message="This screen could not be shown. Your jobs and anything waiting to send are safe."
        action={{ label: 'Reload Portone', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: layout.gutter, backgroundColor: colors.page },
});
