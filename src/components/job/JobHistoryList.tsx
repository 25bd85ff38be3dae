import type { ReactElement, ReactNode } from 'react';

import { useJobList, type JobFilters } from '../../hooks/job/useJobList';
import { Card, CardListSkeleton, ListRow, PagedList, SectionHeader } from '../ui';
import { AdminJobCard } from './AdminJobCard';

interface JobHistoryListProps {
  filters: Pick<JobFilters, 'buildingId' | 'supplierId'>;
  /** Content that scrolls above the jobs. */
  header: ReactNode;
  emptyMessage: string;
  footer?: ReactNode;
}

/** The scrolling body of a building's or supplier's screen, with all of its jobs. */
export function JobHistoryList({ filters, header, emptyMessage, footer }: JobHistoryListProps): ReactElement {
  return (
    <PagedList
      {...useJobList(filters)}
      getKey={(job) => job.id}
      renderItem={(job) => <AdminJobCard job={job} hidesBuilding={filters.buildingId !== undefined} />}
      skeleton={<CardListSkeleton cardCount={2} hasTags />}
      header={
        <>
          {header}
          <SectionHeader title="Jobs" />
        </>
      }
      empty={
        <Card>
          <ListRow icon="briefcase" tone="neutral" title="No jobs yet" subtitle={emptyMessage} />
        </Card>
      }
      footer={footer}
    />
  );
}
