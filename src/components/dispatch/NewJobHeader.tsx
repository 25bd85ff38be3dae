import type { ReactElement } from 'react';

import { useConfirmation } from '../../hooks/useConfirmation';
import { ConfirmSheet, DetailHeader, IconButton } from '../ui';

interface NewJobHeaderProps {
  hasDraft: boolean;
  hasSaveFailed: boolean;
  /** Whether the draft is being sent or photos are being added to it. */
  isBusy: boolean;
  onDiscard: () => void;
}

export function NewJobHeader({ hasDraft, hasSaveFailed, isBusy, onDiscard }: NewJobHeaderProps): ReactElement {
  const { requestConfirmation, sheetProps } = useConfirmation(onDiscard);
  const saveStatus = hasSaveFailed ? 'Draft not saved' : 'Draft saved';
  return (
    <>
      <DetailHeader
        title="New job"
        subtitle={hasDraft ? saveStatus : 'Saved as you type'}
        leftButton="close"
        right={
          hasDraft && (
            <IconButton
              icon="trash-outline"
              label="Discard draft"
              color="secondary"
              disabled={isBusy}
              onPress={requestConfirmation}
            />
          )
        }
      />
      <ConfirmSheet
        {...sheetProps}
        destructive
        title="Discard this draft?"
        message="Its text and photos will be deleted from this phone."
        confirmLabel="Discard"
        cancelLabel="Keep draft"
      />
    </>
  );
}
