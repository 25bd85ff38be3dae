import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionHeaderProps {
  title: string;
  /** `list` heads a group of cards; `field` matches the label of a text field. */
  variant?: 'list' | 'field';
  /** Secondary text on the right, such as a subtotal. */
  detail?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, variant = 'list', detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant={variant === 'list' ? 'bodyStrong' : 'label'} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" tabular>
          {detail}
        </AppText>
      ) : null}
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
});
