import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, tones, type Tone } from '../../theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function Avatar({ name, tone = 'info', size = 'regular' }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor: tones[tone].background }]}>
      <AppText variant={size === 'large' ? 'count' : 'label'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  regular: { width: 44, height: 44 },
  large: { width: 72, height: 72 },
});
