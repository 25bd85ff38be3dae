import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { foregroundColors, maxFontScale, typography, type ForegroundColor, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the `secondary` variant and to `default` for the others. */
  color?: ForegroundColor;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for money and time. */
  tabular?: boolean;
}

const LARGE_VARIANTS: TextVariant[] = ['display', 'figure', 'heading', 'count'];

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'secondary' : 'default',
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? maxFontScale.fixed : maxFontScale.content}
      style={[
        typography[variant],
        { color: foregroundColors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
