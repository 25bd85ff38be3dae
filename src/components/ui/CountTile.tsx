import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, maxFontScale, radius, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** In a narrower window, three equal tiles would wrap their labels, so each takes the width that it needs. */
const MIN_WIDTH_FOR_EQUAL_TILES = 390;

interface CountTileProps {
  label: string;
  /** Undefined while loading. */
  value: string | number | undefined;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
  /** Marks the tile whose filter is applied. */
  selected?: boolean;
}

export function CountTile({ label, value, icon, tone, onPress, selected = false }: CountTileProps): ReactElement {
  const tileStyle = [styles.tile, useWindowDimensions().width >= MIN_WIDTH_FOR_EQUAL_TILES && styles.equalWidth];
  const content = (
    <>
      <View style={styles.valueRow}>
        <AppText variant="count" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value ?? '–'}
        </AppText>
        <Icon name={icon} size={20} color={tone} />
      </View>
      <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale.fixed}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={value === undefined ? label : `${label}: ${value}`}
      onPress={() => onPress()}
      style={[tileStyle, selected && { backgroundColor: tones[tone].background, borderColor: colors.accent }]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={tileStyle}>
      {content}
    </View>
  );
}

interface CountTileRowProps {
  children: ReactNode;
}

export function CountTileRow({ children }: CountTileRowProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  equalWidth: { flexBasis: 0 },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  value: { flexShrink: 1 },
});
