import { Formik } from 'formik';
import { useMemo, type ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { ExtraLine } from '../../types/api';
import {
  buildExtraLine,
  createExtraLineSchema,
  getExtraLineValues,
  type ExtraLineValues,
} from '../../utils/statementForm';
import {
  BottomSheet,
  Button,
  ButtonRow,
  FormTextField,
  SegmentedControl,
  type SegmentOption,
  type SheetProps,
} from '../ui';

const KIND_OPTIONS: SegmentOption<ExtraLineValues['kind']>[] = [
  { value: 'charge', label: 'Charge', icon: 'add' },
  { value: 'discount', label: 'Discount', icon: 'remove', tone: 'success' },
];

interface ExtraLineSheetProps extends Omit<SheetProps, 'onHidden'> {
  /** The line to edit. Without it the sheet adds one. */
  line?: ExtraLine;
  onSave: (line: ExtraLine) => void;
  onRemove?: () => void;
}

/** What was typed survives closing the sheet, until it is saved or `line` changes. */
export function ExtraLineSheet({ line, onSave, onRemove, ...sheetProps }: ExtraLineSheetProps): ReactElement {
  const { locale } = useFormatters();
  const schema = useMemo(() => createExtraLineSchema(locale), [locale]);
  return (
    <Formik
      enableReinitialize
      initialValues={getExtraLineValues(line, locale)}
      validationSchema={schema}
      onSubmit={(values, { resetForm }) => {
        onSave(buildExtraLine(values, locale));
        resetForm();
      }}
    >
      {({ values, setFieldValue, submitForm }) => (
        <BottomSheet
          {...sheetProps}
          title={line ? 'Edit extra line' : 'Add extra line'}
          footer={
            <ButtonRow secondary={onRemove && <Button label="Remove" variant="dangerOutline" onPress={onRemove} />}>
              <Button label={line ? 'Save line' : 'Add line'} onPress={() => void submitForm()} />
            </ButtonRow>
          }
        >
          <SegmentedControl
            label="Type of line"
            options={KIND_OPTIONS}
            value={values.kind}
            onChange={(kind) => void setFieldValue('kind', kind)}
          />
          <FormTextField
            name="description"
            label="Description"
            placeholder={values.kind === 'charge' ? 'Night call-out' : 'Agreed discount'}
          />
          <FormTextField
            name="amount"
            label="Amount"
            prefix={values.kind === 'charge' ? '€' : '− €'}
            inputMode="decimal"
          />
        </BottomSheet>
      )}
    </Formik>
  );
}
