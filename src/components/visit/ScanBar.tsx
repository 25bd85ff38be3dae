import type { ReactElement } from 'react';

import { useScanAction } from '../../hooks/visit/useVisits';
import type { JobSummary } from '../../types/api';
import { SCAN_ACTION_LABELS } from '../../utils/visits';
import { ActionBar, Button } from '../ui';

interface ScanBarProps {
  job: JobSummary;
  onPress: () => void;
}

/** A screen's footer, whose button says whether the next scan checks in or out. */
export function ScanBar({ job, onPress }: ScanBarProps): ReactElement {
  return (
    <ActionBar>
      <Button label={SCAN_ACTION_LABELS[useScanAction(job)]} icon="qr-code" onPress={onPress} />
    </ActionBar>
  );
}
