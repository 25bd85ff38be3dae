import { useState, type ReactElement } from 'react';

import { useSignOut } from '../../hooks/session/useSignOut';
import { Button, ConfirmSheet } from '../ui';

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const [step, setStep] = useState<'idle' | 'confirming' | 'confirmed'>('idle');

  return (
    <>
      <Button variant="dangerOutline" icon="log-out-outline" label="Sign out" onPress={() => setStep('confirming')} />
      <ConfirmSheet
        visible={step === 'confirming'}
        title="Sign out?"
        message="This phone will stop receiving your notifications."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay"
        destructive
        onClose={() => setStep('idle')}
        onConfirm={() => setStep('confirmed')}
        onHidden={step === 'confirmed' ? signOut : undefined}
      />
    </>
  );
}
