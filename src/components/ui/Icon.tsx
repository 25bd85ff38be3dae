import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { foregroundColors, type ForegroundColor } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'default' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={foregroundColors[color]} />;
}
