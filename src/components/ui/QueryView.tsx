import type { ReactElement, ReactNode } from 'react';

import { EmptyState, ErrorState } from './EmptyState';
import { DetailSkeleton } from './Skeleton';
import type { RefreshableQuery } from './useRefreshControl';

/** The part of a TanStack Query result that decides which state to render. */
export interface QueryState<Data> extends RefreshableQuery {
  data: Data | undefined;
  error: Error | null;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** Renders the offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton = <DetailSkeleton /> }: QueryFallbackProps): ReactElement {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="You are offline"
        message="This is not saved on your phone yet. It will load when you reconnect."
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState message={query.error.message} onRetry={() => void query.refetch()} />;
  }
  return <>{skeleton}</>;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever the query has data, cached or fresh, and QueryFallback otherwise. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  return query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : <>{children(query.data)}</>;
}
