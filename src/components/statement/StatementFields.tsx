import type { ReactElement } from 'react';

import type { StatementForm } from '../../hooks/statement/useStatementForm';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_NOTE_LENGTH } from '../../utils/validation';
import { TextField } from '../ui';
import { ExtraLinesField } from './ExtraLinesField';

interface StatementFieldsProps {
  form: StatementForm;
  labourHours: number;
}

export function StatementFields({ form, labourHours }: StatementFieldsProps): ReactElement {
  const { formatHours, formatMoney } = useFormatters();
  const { values, amounts, errors, setValues } = form;
  const labourHint = amounts
    ? `${formatHours(labourHours)} × ${formatMoney(amounts.labourRateCents)} = ${formatMoney(amounts.labourCents)}`
    : 'Remembered for your next statement.';
  return (
    <>
      {labourHours > 0 && (
        <TextField
          label="Labour rate"
          prefix="€"
          suffix="per hour"
          inputMode="decimal"
          value={values.labourRate}
          error={errors.labourRate}
          hint={labourHint}
          onChangeText={(labourRate) => setValues({ labourRate })}
          onBlur={form.touchLabourRate}
        />
      )}
      <ExtraLinesField lines={values.extraLines} onChange={(extraLines) => setValues({ extraLines })} />
      <TextField
        label="Notes (optional)"
        placeholder="What you did, and anything to watch"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
        value={values.notes}
        error={errors.notes}
        onChangeText={(notes) => setValues({ notes })}
      />
    </>
  );
}
