import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useQueueActions } from '../../hooks/queue/useQueueActions';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useConfirmation } from '../../hooks/useConfirmation';
import { DeletionSheet } from '../queue/DeletionSheet';
import { Button } from '../ui';

interface DeleteLineButtonProps {
  jobId: string;
  lineId: string;
  disabled: boolean;
}

/** Deletes the line that the enclosing Formik form edits, and closes the screen. */
export function DeleteLineButton({ jobId, lineId, disabled }: DeleteLineButtonProps): ReactElement {
  const { setSubmitting, setStatus } = useFormikContext();
  const { submitWrite } = useQueueActions();
  const closeScreen = useCloseScreen();
  const [isDeletionQueued, setIsDeletionQueued] = useState(false);

  async function deleteLine(): Promise<void> {
    setSubmitting(true);
    try {
      await submitWrite({ type: 'deleteLine', jobId, targetId: lineId });
      setIsDeletionQueued(true);
    } catch (error) {
      setSubmitting(false);
      setStatus((error as Error).message);
    }
  }

  const confirmation = useConfirmation(() => void deleteLine());

  // The screen closes after a render as submitting, in which the discard guard is off.
  const closeForm = useEffectEvent(() => closeScreen('Line deleted'));
  useEffect(() => {
    if (isDeletionQueued) {
      closeForm();
    }
  }, [isDeletionQueued]);

  return (
    <>
      <Button
        label="Delete line"
        icon="trash-outline"
        variant="dangerText"
        disabled={disabled}
        onPress={confirmation.requestConfirmation}
      />
      <DeletionSheet
        {...confirmation.sheetProps}
        title="Delete this line?"
        message="It is removed from the work report and its total."
        confirmLabel="Yes, delete"
      />
    </>
  );
}
