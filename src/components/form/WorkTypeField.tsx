import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { findWorkType, WORK_TYPES } from '../../utils/workTypes';
import { Chip, ChipRow, FieldError, FormTextField, SectionHeader } from '../ui';

interface WorkTypeFieldProps {
  /** Path of a string in the enclosing Formik form's values. */
  name: string;
  label: string;
  /** Shows every chip at once. By default the row scrolls sideways. */
  wrap?: boolean;
}

/** Chooses a trade or type of work from the suggested list, or as free text behind "Other". */
export function WorkTypeField({ name, label, wrap }: WorkTypeFieldProps): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<string>(name);
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const suggestedType = findWorkType(value);
  // In a scrolling row, the type selected at mount comes first so that it is in view.
  const [workTypes] = useState(() =>
    !wrap && suggestedType ? [suggestedType, ...WORK_TYPES.filter((type) => type !== suggestedType)] : WORK_TYPES,
  );
  const isFreeText = hasChosenOther || (value !== '' && suggestedType === undefined);

  function chooseSuggestion(suggestion: string): void {
    setHasChosenOther(false);
    void setValue(suggestion);
  }

  function chooseOther(): void {
    if (!isFreeText) {
      setHasChosenOther(true);
      void setValue('');
    }
  }

  return (
    <View style={styles.field}>
      <SectionHeader title={label} variant="field" />
      <View role="radiogroup" aria-label={label}>
        <ChipRow wrap={wrap}>
          {workTypes.map((workType) => (
            <Chip
              key={workType.label}
              {...workType}
              selected={!isFreeText && workType === suggestedType}
              onPress={() => chooseSuggestion(workType.label)}
            />
          ))}
          <Chip label="Other" icon="build" selected={isFreeText} onPress={chooseOther} />
        </ChipRow>
      </View>
      {isFreeText ? (
        <FormTextField
          name={name}
          label={`Other ${label.toLowerCase()}`}
          placeholder="e.g. Pest control"
          autoFocus={hasChosenOther}
          onFocus={() => setHasChosenOther(true)}
          style={styles.freeText}
        />
      ) : (
        <FieldError message={touched ? error : undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  freeText: { marginTop: spacing.sm },
});
