import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet, DetailHeader, IconButton } from '../ui';

interface NewJobHeaderProps {
  isSaved: boolean;
  isSending: boolean;
  onDiscard: () => void;
}

export function NewJobHeader({ isSaved, isSending, onDiscard }: NewJobHeaderProps): ReactElement {
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'confirmed'>('closed');

  function openSheet(): void {
    Keyboard.dismiss();
    setSheetState('open');
  }

  return (
    <>
      <DetailHeader
        title="New job"
        subtitle={isSaved ? 'Draft saved' : 'Saved as you type'}
        leftButton="close"
        right={
          isSaved && (
            <IconButton
              icon="trash-outline"
              label="Discard draft"
              color="secondary"
              disabled={isSending}
              onPress={openSheet}
            />
          )
        }
      />
      <ConfirmSheet
        destructive
        visible={sheetState === 'open'}
        title="Discard this draft?"
        message="Its text and photos will be deleted from this phone."
        confirmLabel="Discard"
        cancelLabel="Keep draft"
        onConfirm={() => setSheetState('confirmed')}
        onClose={() => setSheetState('closed')}
        // Discarding remounts the form, and this sheet with it.
        onHidden={sheetState === 'confirmed' ? onDiscard : undefined}
      />
    </>
  );
}
