import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useShareJobReport } from '../../hooks/statement/useShareJobReport';
import { colors } from '../../theme';
import type { JobSummary } from '../../types/api';
import { Icon, ListRow } from '../ui';

interface JobReportRowProps {
  job: JobSummary;
}

/** Shares the job report PDF with one tap. Put it in a Card or a RowGroup. */
export function JobReportRow({ job }: JobReportRowProps): ReactElement {
  const { mutate: shareReport, isPending } = useShareJobReport(job);
  const purpose = useCurrentUser().role === 'admin' ? 'PDF for the owners’ meeting' : 'PDF for your records';
  return (
    <ListRow
      icon="document-text"
      title="Job report"
      subtitle={isPending ? 'Preparing the PDF…' : purpose}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="share-outline" size={22} color="primary" />
        )
      }
      chevron={false}
      disabled={isPending}
      onPress={() => shareReport()}
    />
  );
}
