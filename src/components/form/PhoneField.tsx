import type { ReactElement } from 'react';

import { FormTextField } from '../ui';

interface PhoneFieldProps {
  hint: string;
  /** Offers the device owner's number through autofill. */
  isOwnNumber?: boolean;
}

/** The optional `phone` value of the enclosing Formik form. */
export function PhoneField({ hint, isOwnNumber = false }: PhoneFieldProps): ReactElement {
  return (
    <FormTextField
      name="phone"
      label="Phone (optional)"
      placeholder="e.g. +39 333 123 4567"
      hint={hint}
      inputMode="tel"
      autoComplete={isOwnNumber ? 'tel' : 'off'}
    />
  );
}
