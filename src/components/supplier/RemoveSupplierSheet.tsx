import type { ReactElement } from 'react';

import { useRemoveSupplier } from '../../hooks/supplier/useSupplierMutations';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { SupplierLink } from '../../types/api';
import { getSupplierLinkName } from '../../utils/suppliers';
import { RemovalSheet } from '../form/RemovalSheet';
import type { SheetProps } from '../ui';

interface RemoveSupplierSheetProps extends Omit<SheetProps, 'onHidden'> {
  link: SupplierLink;
}

/** Removes a supplier link and then closes the screen. */
export function RemoveSupplierSheet({ link, ...sheetProps }: RemoveSupplierSheetProps): ReactElement {
  const closeScreen = useCloseScreen();
  const removal = useRemoveSupplier(link.id);
  return (
    <RemovalSheet
      {...sheetProps}
      title={`Remove ${getSupplierLinkName(link)}?`}
      message={
        link.status === 'invited'
          ? 'The invitation will be withdrawn. You can invite this address again at any time.'
          : 'You will no longer be able to send them jobs. Past jobs stay readable.'
      }
      confirmLabel="Yes, remove"
      removal={removal}
      onRemoved={() => closeScreen('Supplier removed')}
    />
  );
}
