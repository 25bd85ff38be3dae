import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { JobSummary } from '../../types/api';
import { needsAnotherSupplier } from '../../utils/jobs';
import { AppText, Button } from '../ui';
import { CancelJobSheet } from './CancelJobSheet';

interface AdminJobActionsProps {
  job: JobSummary;
}

/** The actions that are possible but are not the job's next step, which belongs in the action bar. */
export function AdminJobActions({ job }: AdminJobActionsProps): ReactElement {
  const navigation = useNavigation();
  const [isCancelSheetVisible, setIsCancelSheetVisible] = useState(false);
  const canCancel = job.allowedActions.includes('cancel');
  return (
    <View style={styles.actions}>
      {job.allowedActions.includes('reassign') && !needsAnotherSupplier(job) && (
        <Button
          label="Offer to another supplier"
          icon="swap-horizontal"
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('ReassignJob', { jobId: job.id })}
        />
      )}
      {job.closedAt === null && !job.allowedActions.includes('approve_statement') && (
        <>
          <Button label="Close job" icon="checkmark" size="small" disabled />
          <AppText variant="secondary" align="center">
            You can close this job once the supplier submits the final statement.
          </AppText>
        </>
      )}
      {canCancel && (
        <Button label="Cancel job" variant="dangerText" size="small" onPress={() => setIsCancelSheetVisible(true)} />
      )}
      <CancelJobSheet
        job={job}
        visible={isCancelSheetVisible && canCancel}
        onClose={() => setIsCancelSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
