import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme';

interface LogoMarkProps {
  size?: number;
}

/** The arched double door on a white tile. */
export function LogoMark({ size = 96 }: LogoMarkProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d="M26 76V42a22 22 0 0 1 20.5-21.95V76Z" fill={colors.primaryDark} />
        <Path d="M70 76V42a22 22 0 0 0-20.5-21.95V76Z" fill={colors.primaryDark} />
        <Circle cx={41.5} cy={54} r={2.5} fill={colors.accent} />
        <Circle cx={54.5} cy={54} r={2.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.card },
});
