import { secondsInHour } from 'date-fns/constants';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, maxFontScale, opacity, radius, spacing, tones, typography } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { HOURS_STEP, MAX_HOURS } from '../../utils/labour';
import { formatNumberInput } from '../../utils/typedNumbers';
import { AppText, Chip, ChipRow, FieldError, Icon, SectionHeader, Touchable, type IconName } from '../ui';
import { parseHours, stepHours } from './lineForm';

const PRESET_HOURS = [1, 2, 4, 8];
const STEP_BUTTON_SIZE = 64;

interface StepButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.stepButton, disabled && styles.disabled]}
    >
      <Icon name={icon} size={32} color="info" />
    </Touchable>
  );
}

/** The `hours` of the enclosing Formik form: typed, stepped by the quarter hour, or picked from presets. */
export function HoursField(): ReactElement {
  const [field, meta, helpers] = useField<string>('hours');
  const { haptics } = useServices();
  const { locale, formatHours } = useFormatters();
  const hours = parseHours(field.value, locale);
  const error = meta.touched ? meta.error : undefined;

  function setHours(newHours: number): void {
    haptics.play('selection');
    void helpers.setValue(formatNumberInput(newHours, locale));
  }

  return (
    <View style={styles.field}>
      <SectionHeader title="Hours worked" variant="field" detail="Tap the number to type it" />
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <StepButton
          icon="remove"
          label="15 minutes less"
          disabled={hours === HOURS_STEP}
          onPress={() => setHours(stepHours(field.value, locale, 'down'))}
        />
        <View style={styles.value}>
          <TextInput
            aria-label="Hours"
            accessibilityHint={error}
            inputMode="decimal"
            selectTextOnFocus
            maxFontSizeMultiplier={maxFontScale.fixed}
            value={field.value}
            onChangeText={(text) => void helpers.setValue(text)}
            onBlur={() => void helpers.setTouched(true)}
            style={styles.input}
          />
          <AppText variant="secondary" align="center" aria-live="polite" tabular>
            {hours === null ? 'hours' : formatDuration(hours * secondsInHour)}
          </AppText>
        </View>
        <StepButton
          icon="add"
          label="15 minutes more"
          disabled={hours === MAX_HOURS}
          onPress={() => setHours(stepHours(field.value, locale, 'up'))}
        />
      </View>
      <FieldError message={error} />
      <ChipRow wrap>
        {PRESET_HOURS.map((preset) => (
          <Chip key={preset} label={formatHours(preset)} selected={preset === hours} onPress={() => setHours(preset)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.danger.foreground, boxShadow: `0 0 0 1px ${tones.danger.foreground}` },
  stepButton: {
    width: STEP_BUTTON_SIZE,
    height: STEP_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: tones.info.background,
  },
  disabled: { opacity: opacity.disabled },
  value: { flex: 1, paddingBottom: spacing.xs },
  input: {
    width: '100%',
    minHeight: 52,
    padding: 0,
    color: colors.text,
    fontSize: typography.figure.fontSize,
    fontWeight: typography.figure.fontWeight,
    fontVariant: typography.figure.fontVariant,
    textAlign: 'center',
  },
});
