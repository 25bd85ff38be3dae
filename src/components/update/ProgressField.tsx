import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing, tones } from '../../theme';
import type { ProgressStatus } from '../../types/api';
import { PROGRESS_STATUS_LABELS } from '../../utils/progressStatus';
import { AppText, Icon, SectionHeader, Touchable } from '../ui';
import { PROGRESS_APPEARANCES } from './progressAppearance';

const STATUSES = Object.keys(PROGRESS_APPEARANCES) as ProgressStatus[];

/** The `status` of the enclosing Formik form, as four large radio buttons. */
export function ProgressField(): ReactElement {
  const [field, , helpers] = useField<ProgressStatus>('status');
  return (
    <View style={styles.field}>
      <SectionHeader title="Progress" variant="field" />
      <View role="radiogroup" aria-label="Progress" style={styles.grid}>
        {STATUSES.map((status) => {
          const { icon, tone } = PROGRESS_APPEARANCES[status];
          const isSelected = status === field.value;
          const fill = tones[tone].foreground;
          return (
            <Touchable
              key={status}
              role="radio"
              aria-label={PROGRESS_STATUS_LABELS[status]}
              aria-checked={isSelected}
              onPress={() => void helpers.setValue(status)}
              style={[styles.option, isSelected && { backgroundColor: fill, borderColor: fill }]}
            >
              <Icon name={icon} size={24} color={isSelected ? 'inverse' : tone} />
              <AppText variant="label" color={isSelected ? 'inverse' : 'default'} style={styles.label}>
                {PROGRESS_STATUS_LABELS[status]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.controlHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
});
