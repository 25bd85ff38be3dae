import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import type { SupplierLink } from '../../types/api';
import { formatUnavailability } from '../../utils/availability';
import { formatCount } from '../../utils/text';
import { getWorkTypeIcon } from '../../utils/workTypes';
import { Tag, TagRow } from '../ui';

interface SupplierLinkTagsProps {
  link: SupplierLink;
}

export function SupplierLinkTags({ link }: SupplierLinkTagsProps): ReactElement {
  const unavailability = formatUnavailability(link.unavailableUntil, useNow(60_000));
  return (
    <TagRow>
      <Tag icon={getWorkTypeIcon(link.trade)} tone="info" label={link.trade} />
      {link.status === 'invited' ? (
        <Tag icon="mail" tone="warning" label="Invited" />
      ) : (
        <Tag
          icon="construct"
          tone={link.activeJobCount > 0 ? 'active' : 'neutral'}
          label={link.activeJobCount > 0 ? formatCount(link.activeJobCount, 'active job') : 'No active jobs'}
        />
      )}
      {unavailability && <Tag icon="moon" tone="warning" label={unavailability} />}
    </TagRow>
  );
}
