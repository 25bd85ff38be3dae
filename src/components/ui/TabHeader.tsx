import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, layout, maxFontScale, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { FocusedStatusBar } from './FocusedStatusBar';

const COMPACT_WINDOW_HEIGHT = 640;

interface TabHeaderProps {
  title: string;
  /** A line above the title, such as a greeting. Short screens omit it. */
  overline?: string;
  right?: ReactNode;
  /** Shown under the title: a CountTileRow or a SearchField. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, right, children }: TabHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const padding = isCompact ? spacing.md : spacing.xl;
  return (
    <LinearGradient
      colors={gradients.header}
      locations={[0, 0.35, 1]}
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.md, paddingBottom: padding, gap: padding - spacing.xs },
      ]}
    >
      <FocusedStatusBar style="light" />
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {overline && !isCompact ? (
            <AppText variant="callout" color="inverse" numberOfLines={1} maxFontSizeMultiplier={maxFontScale.fixed}>
              {overline}
            </AppText>
          ) : null}
          <AppText role="heading" variant="heading" color="inverse" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        {right}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: layout.gutter,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  titles: { flex: 1 },
});
