import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRemoveSupplier } from '../../hooks/supplier/useSupplierMutations';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { spacing } from '../../theme';
import type { SupplierLink } from '../../types/api';
import { getSupplierLinkName } from '../../utils/suppliers';
import { RemovalSheet } from '../form/RemovalSheet';
import { Button } from '../ui';

interface RemoveSupplierButtonProps {
  link: SupplierLink;
}

export function RemoveSupplierButton({ link }: RemoveSupplierButtonProps): ReactElement {
  const closeScreen = useCloseScreen();
  const removal = useRemoveSupplier(link.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        size="small"
        style={styles.button}
        icon="trash-outline"
        label="Remove supplier"
        onPress={() => setIsConfirming(true)}
      />
      <RemovalSheet
        visible={isConfirming}
        title={`Remove ${getSupplierLinkName(link)}?`}
        message={
          link.status === 'invited'
            ? 'The invitation will be withdrawn. You can invite this address again at any time.'
            : 'You will no longer be able to send them jobs. Past jobs stay readable.'
        }
        confirmLabel="Yes, remove"
        removal={removal}
        onClose={() => setIsConfirming(false)}
        onRemoved={() => closeScreen('Supplier removed')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.md },
});
