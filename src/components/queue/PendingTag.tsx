import type { ReactElement } from 'react';

import type { PendingCount } from '../../hooks/queue/usePendingCounts';
import { Tag, type TagProps } from '../ui';

export const SYNC_TAGS = {
  pending: { label: 'Pending', icon: 'cloud-upload', tone: 'warning' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
} satisfies Record<string, TagProps>;

interface PendingTagProps {
  count: PendingCount;
  /** Reads "2 pending" instead of "Pending". */
  showsCount?: boolean;
}

/** Summarizes a part of the offline queue. Failed items take precedence, and an empty queue renders nothing. */
export function PendingTag({ count, showsCount = false }: PendingTagProps): ReactElement | null {
  if (count.totalCount === 0) {
    return null;
  }
  const tag = count.failedCount > 0 ? SYNC_TAGS.failed : SYNC_TAGS.pending;
  const countLabel = `${count.failedCount || count.pendingCount} ${tag.label.toLowerCase()}`;
  return <Tag {...tag} label={showsCount ? countLabel : tag.label} />;
}
