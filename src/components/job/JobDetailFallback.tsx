import type { ReactElement } from 'react';

import { DetailHeader, Notice, QueryFallback, ScrollScreen, type QueryState } from '../ui';

interface JobQueryProps {
  query: QueryState<unknown>;
}

/** The whole screen while nothing is known about a job: loading, offline or failed. */
export function JobDetailFallback({ query }: JobQueryProps): ReactElement {
  return (
    <ScrollScreen header={<DetailHeader title="Job" />}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}

/** Says that a job is shown from its list entry alone because its own request failed. */
export function JobDetailError({ query }: JobQueryProps): ReactElement | null {
  return query.data === undefined && query.error ? (
    <Notice
      tone="danger"
      title="Some details did not load"
      message={query.error.message}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  ) : null;
}
