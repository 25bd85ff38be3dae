import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { PhoneField } from '../form/PhoneField';
import { WorkTypeField } from '../form/WorkTypeField';
import { FormTextField } from '../ui';
import type { ProfileFormValues } from './profileForm';

/** The profile fields of the form's role. Renders nothing until a role is chosen. */
export function ProfileFields(): ReactElement | null {
  const { role } = useFormikContext<ProfileFormValues>().values;
  if (role === null) {
    return null;
  }
  const isSupplier = role === 'supplier';
  return (
    <>
      <FormTextField name="displayName" label="Your name" autoComplete="name" autoCapitalize="words" />
      <FormTextField name="company" label={isSupplier ? 'Company' : 'Studio name (optional)'} autoCapitalize="words" />
      {isSupplier && <WorkTypeField name="trade" label="Trade" wrap />}
      <PhoneField
        isOwnNumber
        hint={
          isSupplier
            ? 'An administrator sees it once you accept one of their jobs.'
            : 'Suppliers can call you about the jobs that you send them.'
        }
      />
    </>
  );
}
