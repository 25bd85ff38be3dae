import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQueueActions } from '../../hooks/queue/useQueueActions';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SyncState } from '../../stores/queue/queueItems';
import { spacing } from '../../theme';
import { AppText, Button, Tag, TagRow } from '../ui';
import { DeletionSheet } from './DeletionSheet';
import { SYNC_TAGS } from './PendingTag';

interface SyncStatusProps {
  sync: SyncState;
  /** A further way out of a failure, shown above Retry and Discard. */
  recoveryAction?: ReactNode;
}

function describeProgress({ status, isDeletion }: SyncState, isOnline: boolean): string {
  if (status === 'failed') {
    return isDeletion ? 'Not deleted' : 'Not sent';
  }
  if (isDeletion) {
    return isOnline ? 'Deleting…' : 'Deletes when you reconnect';
  }
  return isOnline ? 'Sending…' : 'Sends when you reconnect';
}

/** The Pending or Failed state of one update or report line, with its Retry and Discard buttons. */
export function SyncStatus({ sync, recoveryAction }: SyncStatusProps): ReactElement {
  const isOnline = useIsOnline();
  const { retry, discard } = useQueueActions();
  const confirmation = useConfirmation(() => discard(sync.targetId));
  const isFailed = sync.status === 'failed';
  const errorMessage = isFailed || isOnline ? sync.message : null;

  return (
    <View style={styles.status}>
      <TagRow>
        <Tag {...SYNC_TAGS[sync.status]} />
        <AppText variant="secondary">
          {errorMessage && !isFailed ? 'Trying again shortly' : describeProgress(sync, isOnline)}
        </AppText>
      </TagRow>
      {errorMessage !== null && (
        <>
          <AppText variant="secondary" color={SYNC_TAGS[sync.status].tone} role="alert">
            {errorMessage}
          </AppText>
          {isFailed && recoveryAction}
          <View style={styles.buttons}>
            <Button
              label="Retry"
              icon="refresh"
              variant="outline"
              size="small"
              onPress={() => retry(sync.targetId)}
              style={styles.button}
            />
            {isFailed && (
              <Button
                label="Discard"
                variant="dangerOutline"
                size="small"
                onPress={confirmation.requestConfirmation}
                style={styles.button}
              />
            )}
          </View>
        </>
      )}
      {isFailed && (
        <DeletionSheet
          {...confirmation.sheetProps}
          title={sync.isDeletion ? 'Discard this deletion?' : 'Discard what was not sent?'}
          message={
            sync.isDeletion
              ? 'The entry stays on the job.'
              : 'It is only on this phone, so it cannot be recovered afterwards.'
          }
          confirmLabel="Yes, discard"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
