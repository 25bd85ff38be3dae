import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../theme';
import { Screen, type ScreenProps } from './Screen';
import { useContentStyle } from './screenContext';

interface FormContentProps {
  footerHeight: number;
  children: ReactNode;
}

function FormContent({ footerHeight, children }: FormContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      // The extra height keeps the error under the focused field visible.
      bottomOffset={footerHeight + layout.touchTarget}
      contentContainerStyle={[useContentStyle(), { gap: spacing.lg }]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A scrolling screen that keeps its focused field and its `footer` above the keyboard. */
export function FormScreen({ footer, children, ...screenProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      {...screenProps}
      footer={
        footer ? (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
          </KeyboardStickyView>
        ) : null
      }
    >
      <FormContent footerHeight={Math.max(footerHeight - insets.bottom, 0)}>{children}</FormContent>
    </Screen>
  );
}
