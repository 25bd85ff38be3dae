import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

export interface ConfirmSheetProps extends SheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves out the button, for a sheet that needs the room. */
  cancelLabel?: string | null;
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
  /** The message of a failed confirmation. */
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  destructive = false,
  loading,
  confirmDisabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          {error ? <Notice tone="danger" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
          {cancelLabel !== null && <Button label={cancelLabel} variant="text" onPress={sheetProps.onClose} />}
        </>
      }
    >
      {message ? (
        <AppText variant="callout" color="secondary">
          {message}
        </AppText>
      ) : null}
      {children}
    </BottomSheet>
  );
}
