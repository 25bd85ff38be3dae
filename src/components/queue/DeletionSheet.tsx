import { useRef, type ReactElement } from 'react';

import { ConfirmSheet } from '../ui';

interface DeletionSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onClose: () => void;
  /** Called once the sheet has closed, so that it may unmount the sheet, navigate or show a snackbar. */
  onConfirmed: () => void;
}

/** Confirms a deletion that takes effect on the phone at once. */
export function DeletionSheet({ onClose, onConfirmed, ...sheetProps }: DeletionSheetProps): ReactElement {
  const isConfirmed = useRef(false);
  return (
    <ConfirmSheet
      {...sheetProps}
      cancelLabel="Keep it"
      destructive
      onClose={onClose}
      onConfirm={() => {
        isConfirmed.current = true;
        onClose();
      }}
      onHidden={() => {
        if (isConfirmed.current) {
          isConfirmed.current = false;
          onConfirmed();
        }
      }}
    />
  );
}
