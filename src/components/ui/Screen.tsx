import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, spacing } from '../../theme';
import { ContentInsetContext, ScreenBannerContext } from './screenContext';

export interface ScreenProps {
  /** A TabHeader or a DetailHeader. */
  header: ReactNode;
  /** Shown under the header, after the banners of ScreenBannerContext. */
  banner?: ReactNode;
  /** An ActionBar. */
  footer?: ReactNode;
  /** A FloatingButton. */
  floatingAction?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Its content does not scroll: give it a PagedList or a ScrollContent. */
export function Screen({ header, banner, footer, floatingAction, children }: ScreenProps): ReactElement {
  const sharedBanner = useContext(ScreenBannerContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const safeAreaInset = hasTabBar || footer ? 0 : insets.bottom;
  const floatingActionInset = floatingAction ? layout.controlHeight + spacing.md : 0;
  return (
    <View style={styles.screen}>
      {header}
      {sharedBanner}
      {banner}
      <View style={styles.content}>
        <ContentInsetContext value={safeAreaInset + floatingActionInset}>{children}</ContentInsetContext>
        {floatingAction ? (
          <View style={[styles.floatingAction, { bottom: safeAreaInset + spacing.lg }]}>{floatingAction}</View>
        ) : null}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  floatingAction: { position: 'absolute', right: layout.gutter },
});
