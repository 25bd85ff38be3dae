import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportEntry } from '../../hooks/report/reportEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import type { Formatters } from '../../utils/numbers';
import { SyncStatus } from '../queue/SyncStatus';
import { AppText, Card, Icon } from '../ui';

interface LineText {
  title: string;
  detail: string | null;
  amount: string;
}

function describeLine(line: ReportEntry, { formatHours, formatMoney, formatNumber }: Formatters): LineText {
  if (line.kind === 'labour') {
    return { title: formatDay(line.date), detail: line.description, amount: formatHours(line.hours ?? 0) };
  }
  return {
    title: line.description ?? '',
    detail: `${formatNumber(line.quantity ?? 0)} ${line.unit} × ${formatMoney(line.unitPriceCents ?? 0)}`,
    amount: formatMoney(line.totalCents ?? 0),
  };
}

interface ReportLineCardProps {
  entry: ReportEntry;
  /** Makes the card a button. */
  onEdit?: (entry: ReportEntry) => void;
}

export const ReportLineCard = memo(function ReportLineCard({ entry, onEdit }: ReportLineCardProps): ReactElement {
  const { title, detail, amount } = describeLine(entry, useFormatters());
  const { sync } = entry;
  const isBeingDeleted = sync?.isDeletion === true && sync.status === 'pending';
  const textProps = isBeingDeleted && ({ color: 'secondary', style: styles.deleted } as const);
  const isEditable = onEdit !== undefined && !isBeingDeleted;

  return (
    <Card onPress={isEditable ? () => onEdit(entry) : undefined} footer={sync && <SyncStatus sync={sync} />}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="callout" {...textProps}>
            {title}
          </AppText>
          {detail !== null && (
            <AppText variant="secondary" tabular>
              {detail}
            </AppText>
          )}
        </View>
        <View style={styles.amount}>
          <AppText variant="bodyStrong" align="right" tabular {...textProps}>
            {amount}
          </AppText>
          {isEditable && <Icon name="chevron-forward" size={16} color="secondary" />}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // A long amount moves to its own line instead of squeezing the description.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  text: { flexGrow: 1, flexBasis: '55%' },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  deleted: { textDecorationLine: 'line-through' },
});
