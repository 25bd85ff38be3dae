import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCameraAccess } from '../../hooks/visit/useCameraAccess';
import { useRecordScan } from '../../hooks/visit/useRecordScan';
import { useOpenVisit, useScanAction } from '../../hooks/visit/useVisits';
import type { RootStackScreenProps } from '../../navigation/types';
import type { JobSummary } from '../../types/api';
import { SCAN_ACTION_LABELS } from '../../utils/visits';
import {
  getCameraDeniedOutcome,
  getCameraErrorOutcome,
  getErrorOutcome,
  getIgnoredOutcome,
  getOfflineOutcome,
  INACTIVE_JOB_OUTCOME,
} from './outcomes';
import { ScanConfirmation } from './ScanConfirmation';
import { ScanOutcome, type OutcomeContent } from './ScanOutcome';
import { Viewfinder } from './Viewfinder';

interface ScannerProps {
  job: JobSummary;
}

export function Scanner({ job }: ScannerProps): ReactElement {
  const navigation = useNavigation<RootStackScreenProps<'Scanner'>['navigation']>();
  const { links } = useServices();
  const isOnline = useIsOnline();
  const { permission, requestPermission } = useCameraAccess();
  const { data: openVisit } = useOpenVisit();
  const nextAction = useScanAction(job);
  const scan = useRecordScan(job.id);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const action = scan.expectedAction ?? nextAction;

  function readDuvri(): void {
    navigation.navigate('Duvri', { jobId: job.id });
    scan.reset();
  }

  /** Returns why no code can be scanned at the moment, or null. */
  function getBlockingOutcome(): OutcomeContent | null {
    if (!job.allowedActions.includes('scan')) {
      return INACTIVE_JOB_OUTCOME;
    }
    if (!isOnline) {
      return getOfflineOutcome(action);
    }
    if (permission && !permission.granted) {
      return getCameraDeniedOutcome(
        () => void links.openSettings(),
        permission.canAskAgain ? requestPermission : undefined,
      );
    }
    return hasCameraFailed ? getCameraErrorOutcome(() => setHasCameraFailed(false)) : null;
  }

  if (scan.result) {
    const { outcome, visit } = scan.result;
    return outcome === 'ignored' ? (
      <ScanOutcome job={job} {...getIgnoredOutcome(visit)} />
    ) : (
      <ScanConfirmation job={job} visit={visit} />
    );
  }
  if (scan.error) {
    const outcome = getErrorOutcome(scan.error, job, action, {
      scanAgain: scan.reset,
      retry: scan.retry,
      readDuvri,
      openVisitJob: openVisit ? () => navigation.replace('JobDetail', { jobId: openVisit.jobId }) : undefined,
    });
    return <ScanOutcome job={job} {...outcome} />;
  }
  const blockingOutcome = scan.isPending ? null : getBlockingOutcome();
  if (blockingOutcome) {
    return <ScanOutcome job={job} {...blockingOutcome} />;
  }
  return (
    <Viewfinder
      key={action}
      title={SCAN_ACTION_LABELS[action]}
      subtitle={job.building.name}
      hasPermission={permission?.granted ?? false}
      isRecording={scan.isPending}
      onScan={(code) => scan.submitCode(code, action)}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
