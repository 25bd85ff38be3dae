import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, logoShapes } from '../../theme';

interface LogoMarkProps {
  size?: number;
}

/** The arched double door on a white tile. */
export function LogoMark({ size = 96 }: LogoMarkProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <Svg width={size} height={size} viewBox={logoShapes.viewBox}>
        <Path d={logoShapes.doorsPath} fill={colors.primaryDark} />
        <Path d={logoShapes.handlesPath} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.card },
});
