import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useScanAction } from '../../hooks/visit/useVisits';
import type { JobSummary } from '../../types/api';
import { SCAN_ACTION_LABELS } from '../../utils/visits';
import { Button } from '../ui';

interface ScanButtonProps {
  job: JobSummary;
}

export function ScanButton({ job }: ScanButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={SCAN_ACTION_LABELS[useScanAction(job)]}
      icon="qr-code"
      onPress={() => navigation.navigate('Scanner', { jobId: job.id })}
    />
  );
}
