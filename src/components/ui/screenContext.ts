import { createContext, useContext, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { layout, spacing } from '../../theme';

/** Banners that every Screen below the provider shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** Height at the bottom of a Screen's content that the home indicator or a floating button covers. */
export const ContentInsetContext = createContext(0);

/** Returns the `contentContainerStyle` of a scroll view or list inside a Screen. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl + useContext(ContentInsetContext),
  };
}
