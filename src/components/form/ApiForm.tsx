import { Formik, type FormikHelpers, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';

import type { ApiError } from '../../types/api';

interface ApiFormProps<Values> {
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  /** A rejection keeps the values, and shows its messages under their fields or in `SubmitBar`. */
  onSubmit: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** A Formik form that is submitted to the server. */
export function ApiForm<Values extends FormikValues>({
  onSubmit,
  children,
  ...formikProps
}: ApiFormProps<Values>): ReactElement {
  async function submitValues(values: Values, { setFieldError, setStatus }: FormikHelpers<Values>): Promise<void> {
    setStatus(undefined);
    try {
      await onSubmit(values);
    } catch (error) {
      const { message, fields = {} } = error as Partial<ApiError>;
      const fieldErrors = Object.entries(fields).filter(([name]) => name in values);
      fieldErrors.forEach(([name, fieldMessage]) => setFieldError(name, fieldMessage));
      setStatus(fieldErrors.length > 0 ? undefined : message);
    }
  }

  return (
    <Formik {...formikProps} onSubmit={submitValues}>
      <>{children}</>
    </Formik>
  );
}
