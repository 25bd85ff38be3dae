import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useQueueActions } from '../../hooks/queue/useQueueActions';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { DeletionSheet } from '../queue/DeletionSheet';
import { Button } from '../ui';

interface DeleteLineButtonProps {
  jobId: string;
  lineId: string;
}

/** Deletes the line that the enclosing Formik form edits, and closes the screen. */
export function DeleteLineButton({ jobId, lineId }: DeleteLineButtonProps): ReactElement {
  const { setSubmitting, setStatus } = useFormikContext();
  const { submitWrite } = useQueueActions();
  const closeScreen = useCloseScreen();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleted'>('idle');

  async function deleteLine(): Promise<void> {
    setSubmitting(true);
    try {
      await submitWrite({ type: 'deleteLine', jobId, targetId: lineId });
      setStep('deleted');
    } catch (error) {
      setSubmitting(false);
      setStatus((error as Error).message);
    }
  }

  // The screen closes after a render as submitting, in which the discard guard is off.
  const closeForm = useEffectEvent(() => closeScreen('Line deleted'));
  useEffect(() => {
    if (step === 'deleted') {
      closeForm();
    }
  }, [step]);

  return (
    <>
      <Button label="Delete line" icon="trash-outline" variant="dangerText" onPress={() => setStep('confirming')} />
      <DeletionSheet
        visible={step === 'confirming'}
        title="Delete this line?"
        message="It is removed from the work report and its total."
        confirmLabel="Yes, delete"
        onClose={() => setStep('idle')}
        onConfirmed={() => void deleteLine()}
      />
    </>
  );
}
