import { useState, type ReactElement } from 'react';

import { useDeleteBuilding } from '../../hooks/building/useBuildingMutations';
import type { BuildingView } from '../../hooks/building/useBuildings';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { RemovalSheet } from '../form/RemovalSheet';
import { AppText, Button } from '../ui';

interface DeleteBuildingButtonProps {
  building: BuildingView;
}

export function DeleteBuildingButton({ building }: DeleteBuildingButtonProps): ReactElement {
  const closeScreen = useCloseScreen();
  const removal = useDeleteBuilding(building.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {building.hasJobs ? (
        <AppText variant="secondary" align="center">
          A building with jobs can’t be deleted.
        </AppText>
      ) : (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label="Delete building"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <RemovalSheet
        visible={isConfirming}
        title={`Delete ${building.name}?`}
        message="Its QR code will stop working and its DUVRI will be deleted. This can’t be undone."
        confirmLabel="Yes, delete"
        removal={removal}
        onClose={() => setIsConfirming(false)}
        onRemoved={() => closeScreen('Building deleted')}
      />
    </>
  );
}
