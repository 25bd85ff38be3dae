import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { foregroundColors, maxFontScale, typography, type ForegroundColor, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the `secondary` variant and to `default` for the others. */
  color?: ForegroundColor;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for money and time. */
  tabular?: boolean;
  'aria-live'?: 'polite' | 'assertive';
  maxFontSizeMultiplier?: number;
}

const LARGE_VARIANTS: TextVariant[] = ['display', 'figure', 'heading', 'count'];

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'secondary' : 'default',
  align,
  tabular = false,
  'aria-live': liveRegion,
  maxFontSizeMultiplier = LARGE_VARIANTS.includes(variant) ? maxFontScale.fixed : maxFontScale.content,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  // Android applies maxFontSizeMultiplier to the font size but not to the line height.
  const isLineHeightOverscaled = Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;
  // iOS shrinks a fitted font to 4 pt when rounding makes the frame a fraction shorter than a fixed line height.
  const hasNaturalLineHeight = isLineHeightOverscaled || textProps.adjustsFontSizeToFit;
  return (
    <Text
      // Unlike View, Text does not translate aria-live.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: foregroundColors[color], textAlign: align },
        tabular && styles.tabular,
        hasNaturalLineHeight && styles.naturalLineHeight,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  naturalLineHeight: { lineHeight: undefined },
});
