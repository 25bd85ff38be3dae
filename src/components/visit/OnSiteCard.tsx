import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVisitTimer } from '../../hooks/visit/useVisitTimer';
import { layout, radius, spacing, tones } from '../../theme';
import { AUTO_CLOSE_HOURS, getAutoCloseTime } from '../../utils/autoClose';
import { formatDateTime, formatTimestamp } from '../../utils/dates';
import { AppText, Icon, Notice } from '../ui';

interface OnSiteCardProps {
  /** Time of the check-in. */
  since: string;
}

export function OnSiteCard({ since }: OnSiteCardProps): ReactElement {
  const elapsedTime = useVisitTimer(since);
  if (elapsedTime === null) {
    return (
      <Notice
        tone="warning"
        icon="alarm"
        title={`Auto-closed after ${AUTO_CLOSE_HOURS} h`}
        message={`With no check-out, the visit ended on ${formatDateTime(getAutoCloseTime(since))}.`}
      />
    );
  }
  return (
    <View accessible role="timer" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="callout" color="inverse">
          On site since {formatTimestamp(since)}
        </AppText>
        <AppText variant="figure" color="inverse">
          {elapsedTime}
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
