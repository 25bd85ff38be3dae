import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { ExtraLine } from '../../types/api';
import { KeyValueRow } from '../ui';

interface ExtraLineRowProps {
  line: ExtraLine;
}

export function ExtraLineRow({ line: { description, amountCents } }: ExtraLineRowProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <KeyValueRow
      label={description}
      value={formatMoney(amountCents)}
      valueColor={amountCents < 0 ? 'success' : undefined}
    />
  );
}
