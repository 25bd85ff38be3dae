import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { layout, spacing } from '../../theme';
import type { ReportTotals } from '../../types/api';
import { AppText, GradientCard } from '../ui';

/** The average width of a character in the `figure` variant. */
const FIGURE_CHARACTER_WIDTH = 21;
const HORIZONTAL_SPACING = 2 * (layout.gutter + layout.cardPadding) + spacing.lg;

interface RunningTotalCardProps {
  totals: ReportTotals;
  caption: string;
}

/** Materials in euros with the hours beside them: labour has no price until the final statement. */
export function RunningTotalCard({ totals, caption }: RunningTotalCardProps): ReactElement {
  const { formatMoney, formatHours } = useFormatters();
  const amount = formatMoney(totals.materialsCents);
  const hours = formatHours(totals.labourHours);
  const availableWidth = useWindowDimensions().width - HORIZONTAL_SPACING;
  const variant = (amount + hours).length * FIGURE_CHARACTER_WIDTH > availableWidth ? 'count' : 'figure';
  return (
    <GradientCard>
      <View
        accessible
        role="group"
        aria-label={`Running total: ${amount} materials, ${hours} labour`}
        style={styles.row}
      >
        <View style={styles.materials}>
          <AppText variant="callout" color="inverse">
            Materials
          </AppText>
          <AppText variant={variant} color="inverse">
            {amount}
          </AppText>
        </View>
        <View>
          <AppText variant="callout" color="inverse">
            Labour
          </AppText>
          <AppText variant={variant} color="inverse">
            {hours}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" color="inverse">
        {caption}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  materials: { flexGrow: 1, maxWidth: '100%' },
});
