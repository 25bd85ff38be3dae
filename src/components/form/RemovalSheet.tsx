import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '../ui';

interface RemovalSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  removal: UseMutationResult<unknown, Error, void>;
  onClose: () => void;
  /** Called once the removal has succeeded and the sheet has closed. */
  onRemoved: () => void;
}

/** Confirms and runs a removal. A refusal keeps the sheet open with the server's message. */
export function RemovalSheet({ removal, onClose, onRemoved, ...sheetProps }: RemovalSheetProps): ReactElement {
  function closeUnlessPending(): void {
    if (!removal.isPending) {
      onClose();
    }
  }

  function finishRemoval(): void {
    if (removal.isSuccess) {
      onRemoved();
    }
    removal.reset();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      loading={removal.isPending || removal.isSuccess}
      error={removal.error?.message}
      onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
      onClose={closeUnlessPending}
      onHidden={finishRemoval}
    />
  );
}
