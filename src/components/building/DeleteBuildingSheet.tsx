import type { ReactElement } from 'react';

import { useDeleteBuilding } from '../../hooks/building/useBuildingMutations';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { BuildingSummary } from '../../types/api';
import { RemovalSheet } from '../form/RemovalSheet';
import type { SheetProps } from '../ui';

interface DeleteBuildingSheetProps extends Omit<SheetProps, 'onHidden'> {
  building: BuildingSummary;
}

/** Deletes a building and then closes the screen. */
export function DeleteBuildingSheet({ building, ...sheetProps }: DeleteBuildingSheetProps): ReactElement {
  const closeScreen = useCloseScreen();
  const removal = useDeleteBuilding(building.id);
  return (
    <RemovalSheet
      {...sheetProps}
      title={`Delete ${building.name}?`}
      message="Its QR code will stop working and its DUVRI will be deleted. This can’t be undone."
      confirmLabel="Yes, delete"
      removal={removal}
      onRemoved={() => closeScreen('Building deleted')}
    />
  );
}
