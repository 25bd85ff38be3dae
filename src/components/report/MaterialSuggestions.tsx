import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMaterialSuggestions } from '../../hooks/report/useMaterialSuggestions';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, radius, spacing } from '../../theme';
import type { MaterialSuggestion } from '../../types/api';
import { formatCentsInput } from '../../utils/typedNumbers';
import { AppText, Icon, Touchable } from '../ui';
import type { LineFormValues } from './lineForm';

const MAX_SUGGESTION_COUNT = 3;

function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Earlier materials that match the typed description. Choosing one also fills in its unit and last price. */
export function MaterialSuggestions(): ReactElement | null {
  const { values, setValues } = useFormikContext<LineFormValues>();
  const { locale, formatMoney } = useFormatters();
  const materials = useMaterialSuggestions();
  const words = foldText(values.description).split(/\s+/);
  const isChosen = values.unitPrice !== '' && materials.some(({ description }) => description === values.description);
  const matches = materials
    .filter(({ description }) => words.every((word) => foldText(description).includes(word)))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (isChosen || matches.length === 0) {
    return null;
  }

  function chooseMaterial({ description, unit, unitPriceCents }: MaterialSuggestion): void {
    void setValues({ ...values, description, unit, unitPrice: formatCentsInput(unitPriceCents, locale) });
  }

  return (
    <View style={styles.list}>
      <AppText variant="secondary">Used before</AppText>
      {matches.map((material) => (
        <Touchable key={material.description} onPress={() => chooseMaterial(material)} style={styles.row}>
          <Icon name="time-outline" size={18} color="primary" />
          <AppText variant="label" numberOfLines={2} style={styles.description}>
            {material.description}
          </AppText>
          <AppText variant="secondary" numberOfLines={1} tabular style={styles.price}>
            {formatMoney(material.unitPriceCents)} / {material.unit}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
  price: { maxWidth: '45%' },
});
