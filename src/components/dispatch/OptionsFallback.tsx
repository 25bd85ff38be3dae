import type { ReactElement } from 'react';

import { Notice, Skeleton, SkeletonBlock, type QueryState } from '../ui';

const OPTION_HEIGHT = 68;

interface OptionsFallbackProps {
  query: QueryState<unknown>;
  /** Plural noun for what is loading, such as "buildings". */
  subject: string;
}

/** The offline, error or loading state of a field's options, compact enough to leave the form usable. */
export function OptionsFallback({ query, subject }: OptionsFallbackProps): ReactElement {
  if (query.fetchStatus === 'paused') {
    return <Notice tone="warning" icon="cloud-offline" message={`Your ${subject} will load when you reconnect.`} />;
  }
  if (query.error && query.fetchStatus === 'idle') {
    const action = { label: 'Retry', onPress: () => void query.refetch() };
    return (
      <Notice tone="danger" title={`Your ${subject} did not load`} message={query.error.message} action={action} />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={OPTION_HEIGHT} />
    </Skeleton>
  );
}
