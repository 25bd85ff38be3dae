import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { JobSummary } from '../../types/api';
import { Button } from '../ui';
import { CallButton } from './CallButton';

interface ReassignButtonsProps {
  job: JobSummary;
}

/** The two ways out of a declined or unanswered offer. */
export function ReassignButtons({ job }: ReassignButtonsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        label="Offer to another supplier"
        size="small"
        onPress={() => navigation.navigate('ReassignJob', { jobId: job.id })}
        style={styles.button}
      />
      <CallButton party={job.supplier} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flex: 1 },
});
