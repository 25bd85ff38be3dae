import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { formatCentsInput } from '../../utils/typedNumbers';
import { Card, Chip, ChipRow, FormTextField, KeyValueRow } from '../ui';
import { getMaterialCents, type LineFormValues } from './lineForm';
import { MaterialSuggestions } from './MaterialSuggestions';

const COMMON_UNITS = ['pcs', 'm', 'm²', 'kg', 'l', 'box'];

/** The fields of a material line in the enclosing Formik form, and its total. */
export function MaterialFields(): ReactElement {
  const { values, setFieldValue } = useFormikContext<LineFormValues>();
  const { locale, formatMoney } = useFormatters();
  const totalCents = getMaterialCents(values, locale);

  return (
    <>
      <View style={styles.group}>
        <FormTextField name="description" label="Description" placeholder="What did you use?" autoCorrect={false} />
        <MaterialSuggestions />
      </View>
      <View style={styles.group}>
        <View style={styles.row}>
          <FormTextField name="quantity" label="Quantity" inputMode="decimal" selectTextOnFocus style={styles.wide} />
          <FormTextField
            name="unit"
            label="Unit"
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            style={styles.narrow}
          />
        </View>
        <ChipRow>
          {COMMON_UNITS.map((unit) => (
            <Chip
              key={unit}
              label={unit}
              selected={unit === values.unit.trim()}
              onPress={() => void setFieldValue('unit', unit)}
            />
          ))}
        </ChipRow>
      </View>
      <FormTextField
        name="unitPrice"
        label="Unit price"
        prefix="€"
        placeholder={formatCentsInput(0, locale)}
        inputMode="decimal"
        selectTextOnFocus
      />
      <Card>
        <KeyValueRow label="Line total" value={totalCents === null ? '–' : formatMoney(totalCents)} emphasized />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
