import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportEntry } from '../../hooks/report/reportEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { isPendingDeletion } from '../../stores/queue/queueItems';
import { spacing } from '../../theme';
import { SyncStatus } from '../queue/SyncStatus';
import { AppText, Card, Icon } from '../ui';
import { describeLine } from './lineText';

interface ReportLineCardProps {
  entry: ReportEntry;
  /** Makes the card a button. */
  onEdit?: (entry: ReportEntry) => void;
}

export const ReportLineCard = memo(function ReportLineCard({ entry, onEdit }: ReportLineCardProps): ReactElement {
  const { title, detail, amount } = describeLine(entry, useFormatters());
  const { sync } = entry;
  const isBeingDeleted = isPendingDeletion(sync);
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
