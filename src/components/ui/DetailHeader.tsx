import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, maxFontScale, spacing } from '../../theme';
import { AppText } from './AppText';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';

interface DetailHeaderProps {
  title: string;
  subtitle?: string | null;
  /** `close` suits a form; `none` suits a screen with nothing behind it. */
  leftButton?: 'back' | 'close' | 'none';
  /** Replaces the left button's default action, which is to go back. */
  onBack?: () => void;
  right?: ReactNode;
}

export function DetailHeader({ title, subtitle, leftButton = 'back', onBack, right }: DetailHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.fixed };
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <FocusedStatusBar style="dark" />
      {leftButton !== 'none' && (
        <IconButton
          icon={leftButton === 'back' ? 'chevron-back' : 'close'}
          label={leftButton === 'back' ? 'Back' : 'Close'}
          onPress={onBack ?? navigation.goBack}
          style={styles.leftButton}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" {...textProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  leftButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  titles: { flex: 1, minHeight: layout.touchTarget, justifyContent: 'center' },
});
