import type { ReactElement } from 'react';

import type { RankedSupplier } from '../../types/api';
import { IconText } from '../ui';

interface TradeMismatchNoteProps {
  supplier: RankedSupplier;
  workType: string;
}

/** Points out that the selected supplier has another trade, which a preselection could hide. */
export function TradeMismatchNote({ supplier, workType }: TradeMismatchNoteProps): ReactElement | null {
  return supplier.matchesTrade ? null : (
    <IconText
      icon="information-circle"
      color="warning"
      numberOfLines={2}
      text={`This supplier is listed for ${supplier.trade}, not ${workType}.`}
    />
  );
}
