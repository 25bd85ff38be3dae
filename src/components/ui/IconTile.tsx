import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 48 }: IconTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: tones[tone].background,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
