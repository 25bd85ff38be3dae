import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQueueActions } from '../../hooks/queue/useQueueActions';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import type { UpdateEntry } from '../../hooks/update/updateEntries';
import { isPendingDeletion } from '../../stores/queue/queueItems';
import { spacing } from '../../theme';
import { formatDay, formatTime } from '../../utils/dates';
import { PROGRESS_STATUS_LABELS } from '../../utils/progressStatus';
import { SyncStatus } from '../queue/SyncStatus';
import { AppText, Button, Card, Icon, IconButton, TimelineItem } from '../ui';
import { PROGRESS_APPEARANCES } from './progressAppearance';
import { UpdateFiles } from './UpdateFiles';

interface UpdateRowProps {
  entry: UpdateEntry;
  isLast: boolean;
  /** Adds a delete button. */
  onDelete?: (updateId: string) => void;
}

export const UpdateRow = memo(function UpdateRow({ entry, isLast, onDelete }: UpdateRowProps): ReactElement {
  const { id, status, note, createdAt, files, sync } = entry;
  const { retryWithoutFile } = useQueueActions();
  const isSupplier = useCurrentUser().role === 'supplier';
  const { icon, tone } = PROGRESS_APPEARANCES[status];
  const isBeingDeleted = isPendingDeletion(sync);
  const isDeletable = sync === null || (sync.status === 'pending' && !sync.isDeletion);
  const hasFailedFile = files.some(({ uploadState }) => uploadState === 'failed');

  return (
    <TimelineItem icon={icon} color={isBeingDeleted ? 'neutral' : tone} isLast={isLast}>
      <Card>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="bodyStrong"
              color={isBeingDeleted ? 'secondary' : 'default'}
              style={isBeingDeleted && styles.deleted}
            >
              {PROGRESS_STATUS_LABELS[status]}
            </AppText>
            <View style={styles.details}>
              <AppText variant="secondary" tabular>
                {formatDay(createdAt)}, {formatTime(createdAt)}
              </AppText>
              {isSupplier && sync === null && (
                <View style={styles.uploaded}>
                  <Icon name="checkmark-done" size={14} color="success" />
                  <AppText variant="secondary" color="success">
                    Uploaded
                  </AppText>
                </View>
              )}
            </View>
          </View>
          {onDelete && isDeletable && (
            <IconButton
              icon="trash-outline"
              label="Delete update"
              color="secondary"
              onPress={() => onDelete(id)}
              style={styles.deleteButton}
            />
          )}
        </View>
        {note !== null && !isBeingDeleted && (
          <AppText variant="callout" selectable>
            {note}
          </AppText>
        )}
        {!isBeingDeleted && <UpdateFiles files={files} />}
        {sync && (
          <SyncStatus
            sync={sync}
            recoveryAction={
              hasFailedFile && (
                <Button label="Send without that file" size="small" onPress={() => retryWithoutFile(id)} />
              )
            }
          />
        )}
      </Card>
    </TimelineItem>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  uploaded: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  deleted: { textDecorationLine: 'line-through' },
  deleteButton: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
});
