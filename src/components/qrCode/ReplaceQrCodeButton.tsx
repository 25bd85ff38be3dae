import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useReplaceQrCode } from '../../hooks/qrCode/useQrCodeActions';
import { RemovalSheet } from '../form/RemovalSheet';
import { Button } from '../ui';

interface ReplaceQrCodeButtonProps {
  buildingId: string;
}

export function ReplaceQrCodeButton({ buildingId }: ReplaceQrCodeButtonProps): ReactElement {
  const { snackbar } = useServices();
  const replaceQrCode = useReplaceQrCode(buildingId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label="Replace this code"
        icon="refresh"
        variant="dangerText"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <RemovalSheet
        visible={isSheetVisible}
        title="Replace the QR code?"
        message="Do this if the code was copied or misused. The printed code stops working at once, so nobody can check in or out until you hang the new one."
        confirmLabel="Replace code"
        removal={replaceQrCode}
        onClose={() => setIsSheetVisible(false)}
        onRemoved={() => snackbar.show('New code ready. Print it and replace the old sheet.')}
      />
    </>
  );
}
