import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { colors } from '../../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      maxLineCount={0}
      trailing={
        <Switch
          // Switch does not pass aria-label to the native control.
          accessibilityLabel={title}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.card}
          {...switchProps}
        />
      }
    />
  );
}
