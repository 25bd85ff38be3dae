import type { ReactElement } from 'react';

import { JobDetailFallback } from '../../components/job/JobDetailFallback';
import { Scanner } from '../../components/scanner/Scanner';
import { useJobPreview } from '../../hooks/job/useJob';
import type { RootStackScreenProps } from '../../navigation/types';

export function ScannerScreen({ route }: RootStackScreenProps<'Scanner'>): ReactElement {
  const { query, job } = useJobPreview(route.params.jobId);
  return job ? <Scanner job={job} /> : <JobDetailFallback query={query} />;
}
