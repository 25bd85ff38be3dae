import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, shadows } from '../../theme';
import { Button, type ButtonAction } from './Button';

/** The main action of a list. Pass it as a screen's `floatingAction`. */
export function FloatingButton({ icon = 'add', ...action }: ButtonAction): ReactElement {
  return <Button icon={icon} style={styles.button} {...action} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, ...shadows.floating },
});
