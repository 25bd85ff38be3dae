import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { colors, layout, maxFontScale, radius, spacing, tones, typography } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  error?: string | null;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  /** Shows a counter. Unlike `maxLength` it never truncates pasted text; validation refuses it. */
  characterLimit?: number;
  /** Units inside the border, such as "€" or "h". */
  prefix?: string;
  suffix?: string;
  /** Content inside the border and under the text, such as an "Add photos" button. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  prefix,
  suffix,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value.length;
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText variant="secondary" color={characterCount > characterLimit ? 'danger' : 'secondary'} tabular>
            {characterCount}/{characterLimit}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.box,
          inputProps.editable === false && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <View style={styles.inputRow}>
          {prefix ? <AppText color="secondary">{prefix}</AppText> : null}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={maxFontScale.content}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...inputProps}
          />
          {suffix ? <AppText color="secondary">{suffix}</AppText> : null}
        </View>
        {accessory}
      </View>
      <FieldError message={error} />
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.control },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: {
    borderColor: tones.danger.foreground,
    boxShadow: `0 0 0 1px ${tones.danger.foreground}`,
  },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.controlHeight - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
    // The border of `box` shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
});
