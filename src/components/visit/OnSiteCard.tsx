import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimer } from '../../hooks/visit/useTimer';
import { layout, radius, spacing, tones } from '../../theme';
import { formatTimestamp } from '../../utils/dates';
import { AppText, Icon } from '../ui';

interface OnSiteCardProps {
  /** Time of the check-in. */
  since: string;
}

export function OnSiteCard({ since }: OnSiteCardProps): ReactElement {
  return (
    <View accessible role="timer" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="callout" color="inverse">
          On site since {formatTimestamp(since)}
        </AppText>
        <AppText variant="figure" color="inverse">
          {useTimer(since)}
        </AppText>
      </View>
      <Icon name="location" size={36} color="inverse" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: layout.cardPadding,
    borderRadius: radius.card,
    backgroundColor: tones.success.foreground,
  },
  text: { flex: 1 },
});
