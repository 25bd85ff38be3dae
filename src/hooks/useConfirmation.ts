import { useCallback, useState } from 'react';

import type { SheetProps } from '../components/ui';

interface Confirmation {
  requestConfirmation: () => void;
  /** Props for a ConfirmSheet. */
  sheetProps: SheetProps & { onConfirm: () => void };
}

/** Calls `onConfirmed` only once the sheet has closed, so that it may navigate or unmount the sheet. */
export function useConfirmation(onConfirmed: () => void): Confirmation {
  const [step, setStep] = useState<'closed' | 'open' | 'confirmed'>('closed');

  function finishConfirmation(): void {
    setStep('closed');
    onConfirmed();
  }

  return {
    requestConfirmation: useCallback(() => setStep('open'), []),
    sheetProps: {
      visible: step === 'open',
      onConfirm: () => setStep('confirmed'),
      onClose: () => setStep('closed'),
      onHidden: step === 'confirmed' ? finishConfirmation : undefined,
    },
  };
}
