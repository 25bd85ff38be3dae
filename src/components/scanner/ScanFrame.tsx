import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme';

const CORNER_MASK =
  'M0 0H100V100H0Z M10 0A10 10 0 0 0 0 10V90A10 10 0 0 0 10 100H90A10 10 0 0 0 100 90V10A10 10 0 0 0 90 0Z';
const CORNER_BRACKETS =
  'M1 22V10A9 9 0 0 1 10 1H22 M78 1H90A9 9 0 0 1 99 10V22 M99 78V90A9 9 0 0 1 90 99H78 M22 99H10A9 9 0 0 1 1 90V78';

interface ScanFrameProps {
  size: number;
}

/** A full-width strip of scrim with a clear, rounded square in its centre. */
export function ScanFrame({ size }: ScanFrameProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.side} />
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={CORNER_MASK} fill={colors.scrim} fillRule="evenodd" />
        <Path d={CORNER_BRACKETS} fill="none" stroke={colors.textInverse} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  side: { flex: 1, backgroundColor: colors.scrim },
});
