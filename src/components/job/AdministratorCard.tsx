import type { ReactElement } from 'react';

import type { JobSummary } from '../../types/api';
import { joinParts } from '../../utils/text';
import { AppText, Avatar, ListRow, RowGroup } from '../ui';
import { CallButton } from './CallButton';

interface AdministratorCardProps {
  job: JobSummary;
}

/** Who sent the job, and their notes. */
export function AdministratorCard({ job: { admin, adminNotes } }: AdministratorCardProps): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={admin.displayName} tone="active" />}
        title={admin.displayName}
        subtitle={joinParts('Administrator', admin.company)}
        trailing={<CallButton party={admin} />}
      />
      {adminNotes ? (
        <AppText selectable variant="callout">
          {adminNotes}
        </AppText>
      ) : null}
    </RowGroup>
  );
}
