import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { Role } from '../../types/api';
import { FieldError, IconTile, SelectableCard, type IconName } from '../ui';

const ROLE_OPTIONS: { role: Role; icon: IconName; title: string; subtitle: string }[] = [
  { role: 'admin', icon: 'business', title: 'Administrator', subtitle: 'I manage buildings and assign jobs' },
  { role: 'supplier', icon: 'construct', title: 'Supplier', subtitle: 'I accept jobs and do the work' },
];

export function RoleField(): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<Role | null>('role');
  return (
    <View role="radiogroup" aria-label="Role" style={styles.field}>
      {ROLE_OPTIONS.map(({ role, icon, ...texts }) => (
        <SelectableCard
          key={role}
          {...texts}
          leading={<IconTile icon={icon} />}
          selected={value === role}
          onPress={() => void setValue(role)}
        />
      ))}
      <FieldError message={touched ? error : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
