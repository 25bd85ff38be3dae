import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  active: 'construct',
  warning: 'warning',
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

export interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string | null;
  icon?: IconName;
  /** A large icon and title, for the state that a screen is about. */
  prominent?: boolean;
  action?: ButtonAction;
  /** Further content under the text, at the notice's full width. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  prominent = false,
  action,
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(tone === 'danger' ? (title ?? message) : null);
  return (
    <View style={[styles.notice, prominent && styles.prominent, { backgroundColor: tones[tone].background }]}>
      <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={styles.row}>
        <Icon name={icon} size={prominent ? 36 : 20} color={tone} />
        <View style={styles.text}>
          {title ? (
            <AppText variant={prominent ? 'title' : 'label'} color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant={prominent ? 'callout' : 'secondary'} color={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
      {action && <Button variant="outline" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radius.control },
  prominent: { padding: layout.cardPadding, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
