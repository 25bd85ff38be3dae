import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { JobSummary } from '../../types/api';
import { formatJobTitle, isUrgentNow, needsAnotherSupplier } from '../../utils/jobs';
import { joinParts } from '../../utils/text';
import { getWorkTypeIcon } from '../../utils/workTypes';
import { Card, Divider, IconText, ListRow, Tag, TagRow, type IconTextProps } from '../ui';

interface JobCardProps {
  job: JobSummary;
  tags: ReactNode;
  activity: IconTextProps;
  footer?: ReactNode;
  /** Names the job instead of its building, for a list of one building's jobs. */
  hidesBuilding?: boolean;
}

/** The layout that both roles' job cards share. Tapping it opens the job. */
export function JobCard({ job, tags, activity, footer, hidesBuilding }: JobCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card urgent={isUrgentNow(job)} onPress={() => navigation.navigate('JobDetail', { jobId: job.id })} footer={footer}>
      <ListRow
        icon={getWorkTypeIcon(job.workType)}
        tone={job.closedAt && !needsAnotherSupplier(job) ? 'neutral' : 'info'}
        title={hidesBuilding ? joinParts(formatJobTitle(job), job.workType) : job.building.name}
        subtitle={hidesBuilding ? job.damageDescription : joinParts(job.workType, job.building.city)}
        chevron
      />
      <TagRow>
        {tags}
        {job.onSiteSince !== null && <Tag label="On site" icon="location" tone="success" />}
      </TagRow>
      <Divider />
      <IconText {...activity} numberOfLines={2} />
    </Card>
  );
}
