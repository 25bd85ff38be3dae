import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { DiscardGuard } from '../ui';

/** Asks before the screen closes while the enclosing Formik form has unsaved changes. */
export function FormDiscardGuard(): ReactElement {
  const { dirty, isSubmitting } = useFormikContext();
  return <DiscardGuard enabled={dirty && !isSubmitting} />;
}
