import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, maxFontScale, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** Text on the right that is never truncated, such as a timer. */
  detail?: string;
  onPress?: () => void;
}

/** A slim full-width strip for a screen's banner slot. */
export function Banner({ tone, icon, message, detail, onPress }: BannerProps): ReactElement {
  const style = [styles.banner, { backgroundColor: tones[tone].background }];
  const textProps = {
    variant: 'secondaryStrong',
    color: tone,
    maxFontSizeMultiplier: maxFontScale.fixed,
  } as const;
  const content = (
    <>
      <Icon name={icon} size={16} color={tone} />
      <AppText {...textProps} numberOfLines={2} style={styles.message}>
        {message}
      </AppText>
      {detail ? (
        <AppText {...textProps} tabular>
          {detail}
        </AppText>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  ) : (
    <View accessible role="status" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
