import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ForegroundColor } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
  numberOfLines?: number;
}

/** One secondary line with a small icon, such as the last line of a card. */
export function IconText({ icon, text, color = 'secondary', numberOfLines }: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="secondary" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
