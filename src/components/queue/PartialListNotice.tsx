import type { ReactElement } from 'react';

import { Notice, type QueryState } from '../ui';

interface PartialListNoticeProps {
  query: QueryState<unknown>;
}

/** Explains a list that shows only queued items because `query` could not load the rest. */
export function PartialListNotice({ query }: PartialListNoticeProps): ReactElement | null {
  if (query.data !== undefined || query.fetchStatus === 'fetching') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="Only unsent entries are shown"
      message={query.error?.message ?? 'The rest will load when you reconnect.'}
      action={query.error ? { label: 'Load the rest', onPress: () => void query.refetch() } : undefined}
    />
  );
}
