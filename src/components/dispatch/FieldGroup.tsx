import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldError, SectionHeader, type ButtonAction } from '../ui';

interface FieldGroupProps {
  title?: string;
  action?: ButtonAction & { 'aria-label': string };
  error?: string;
  children: ReactNode;
}

/** Lays out a form field that consists of cards like a text field: label, content, error. */
export function FieldGroup({ title, action, error, children }: FieldGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title ? <SectionHeader title={title} variant="field" action={action} /> : null}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
