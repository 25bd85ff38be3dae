import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ForegroundColor, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Draws an icon tile in `tone`. Use `leading` for anything else. */
  icon?: IconName;
  tone?: Tone;
  titleColor?: ForegroundColor;
  leading?: ReactNode;
  /** Must hold no control when `onPress` is given. */
  trailing?: ReactNode;
  /** Shown under the subtitle, for example tags. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when `onPress` is given. */
  chevron?: boolean;
  /** Lines of the title and of the subtitle before truncation; 0 shows them whole. */
  maxLineCount?: number;
  disabled?: boolean;
}

/** A title and subtitle between optional slots. It has no padding: put it in a Card or a RowGroup. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  leading,
  trailing,
  children,
  onPress,
  chevron = onPress !== undefined,
  maxLineCount = 2,
  disabled,
}: ListRowProps): ReactElement {
  const numberOfLines = maxLineCount || undefined;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={16} color="secondary" />}
    </>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  details: { marginTop: spacing.xs, gap: spacing.xs },
});
