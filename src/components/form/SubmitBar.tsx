import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ActionBar, Button, type IconName } from '../ui';

interface SubmitBarProps {
  label: string;
  icon?: IconName;
  /** Disables the button and says why. */
  disabledReason?: string | null;
}

/** The footer of an `ApiForm`. It also points to field errors, which may be scrolled out of view. */
export function SubmitBar({ label, icon, disabledReason }: SubmitBarProps): ReactElement {
  const { status, submitCount, isValid, isSubmitting, submitForm } = useFormikContext();
  const hasFieldErrors = submitCount > 0 && !isValid;

  function submit(): void {
    Keyboard.dismiss();
    void submitForm();
  }

  return (
    <ActionBar error={hasFieldErrors ? 'Check the marked fields.' : status} hint={disabledReason}>
      <Button label={label} icon={icon} loading={isSubmitting} disabled={Boolean(disabledReason)} onPress={submit} />
    </ActionBar>
  );
}
