import type { ReactElement } from 'react';

import { AppText } from '../ui';

export function TaxDisclaimer(): ReactElement {
  return (
    <AppText variant="secondary" align="center">
      This statement is not a tax invoice.
    </AppText>
  );
}
