import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { colors, radius, spacing } from '../../theme';
import { AppText, GradientCard } from '../ui';

/** The longest amount that fits the `figure` size on the narrowest phone. */
const MAX_FIGURE_LENGTH = 10;

interface TotalCardProps {
  totalCents: number;
  caption?: string;
  /** The total of the submission that this one replaces. */
  previousTotalCents?: number;
}

export function TotalCard({ totalCents, caption, previousTotalCents }: TotalCardProps): ReactElement {
  const { formatMoney } = useFormatters();
  const total = formatMoney(totalCents);

  function describeChange(changeCents: number): string {
    return changeCents === 0
      ? 'No change'
      : `${formatMoney(Math.abs(changeCents))} ${changeCents < 0 ? 'less' : 'more'}`;
  }

  return (
    <GradientCard>
      <View accessible>
        <AppText variant="callout" color="inverse">
          Total
        </AppText>
        <AppText variant={total.length > MAX_FIGURE_LENGTH ? 'count' : 'figure'} color="inverse">
          {total}
        </AppText>
      </View>
      {caption ? (
        <AppText variant="callout" color="inverse">
          {caption}
        </AppText>
      ) : null}
      {previousTotalCents !== undefined && (
        <View accessible style={styles.comparison}>
          <AppText variant="secondary" color="inverse" tabular>
            Previous total {formatMoney(previousTotalCents)}
          </AppText>
          <AppText variant="secondaryStrong" color="inverse" tabular>
            {describeChange(totalCents - previousTotalCents)}
          </AppText>
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.highlight,
  },
});
