import type { ReactElement, ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import type { RankedSupplier } from '../../types/api';
import { formatUnavailability } from '../../utils/availability';
import { getPartyName } from '../../utils/jobs';
import { formatRankingReasons } from '../../utils/supplierChoice';
import { Avatar, SelectableCard, Tag, TagRow, type TagProps } from '../ui';

interface SupplierOptionProps {
  supplier: RankedSupplier;
  selected: boolean;
  multiple?: boolean;
  disabled?: boolean;
  tag?: TagProps;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A supplier with the reasons for their rank. An unavailable supplier is marked and stays selectable. */
export function SupplierOption({ supplier, tag, ...cardProps }: SupplierOptionProps): ReactElement {
  const unavailability = formatUnavailability(supplier.unavailableUntil, useNow());
  const name = getPartyName(supplier);
  return (
    <SelectableCard
      {...cardProps}
      title={name}
      subtitle={formatRankingReasons(supplier)}
      leading={<Avatar name={name} tone={unavailability ? 'neutral' : 'info'} />}
    >
      {(tag || unavailability) && (
        <TagRow>
          {tag && <Tag {...tag} />}
          {unavailability && <Tag label={unavailability} icon="moon" tone="warning" />}
        </TagRow>
      )}
    </SelectableCard>
  );
}
