import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, layout, maxFontScale, radius, spacing, typography } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 120;

interface SearchFieldProps {
  /** Accessible name, and the placeholder unless one is given. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, placeholder = label, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={maxFontScale.fixed}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
