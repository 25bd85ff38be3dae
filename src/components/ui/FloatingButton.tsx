import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, layout, radius, shadows } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { IconButton } from './IconButton';

/** In a narrower window the label would cover too much of the list, so only the icon shows. */
const MIN_WIDTH_FOR_LABEL = 360;

/** The main action of a list. Pass it as a screen's `floatingAction`. */
export function FloatingButton({ icon = 'add', ...action }: ButtonAction): ReactElement {
  return useWindowDimensions().width < MIN_WIDTH_FOR_LABEL ? (
    <IconButton icon={icon} color="inverse" style={[styles.button, styles.iconOnly]} {...action} />
  ) : (
    <Button icon={icon} style={styles.button} {...action} />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, ...shadows.floating },
  iconOnly: { width: layout.controlHeight, height: layout.controlHeight, backgroundColor: colors.primary },
});
