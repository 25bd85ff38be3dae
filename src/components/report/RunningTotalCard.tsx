import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import type { ReportTotals } from '../../types/api';
import { AppText, GradientCard } from '../ui';

/** A longer amount does not fit a 320-point screen at the figure size. */
const MAX_FIGURE_LENGTH = 11;

interface RunningTotalCardProps {
  totals: ReportTotals;
  caption: string;
}

/** Materials in euros with the hours beside them: labour has no price until the final statement. */
export function RunningTotalCard({ totals, caption }: RunningTotalCardProps): ReactElement {
  const { formatMoney, formatHours } = useFormatters();
  const amount = formatMoney(totals.materialsCents);
  const hours = formatHours(totals.labourHours);
  const variant = amount.length > MAX_FIGURE_LENGTH ? 'count' : 'figure';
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
