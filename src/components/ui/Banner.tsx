import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, maxFontScale, radius, spacing, tones, type Tone } from '../../theme';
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

/** A slim strip for a screen's banner slot: full width, or inset under a tab's rounded header. */
export function Banner({ tone, icon, message, detail, onPress }: BannerProps): ReactElement {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const style = [styles.banner, isInTab && styles.inset, { backgroundColor: tones[tone].background }];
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
  inset: {
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    marginHorizontal: layout.gutter,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
