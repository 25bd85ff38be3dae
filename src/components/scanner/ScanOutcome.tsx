import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, type Tone } from '../../theme';
import type { JobSummary } from '../../types/api';
import { formatJobTitle } from '../../utils/jobs';
import { joinParts } from '../../utils/text';
import {
  ActionBar,
  AppText,
  Button,
  DetailHeader,
  Icon,
  ScrollScreen,
  useAnnouncement,
  type ButtonAction,
  type IconName,
} from '../ui';

const BADGE_SIZE = 72;

export interface OutcomeContent {
  tone: Tone;
  icon: IconName;
  title: string;
  /** The confirmed time or duration, in large digits. */
  figure?: string;
  message: string;
  /** The main button. It defaults to "Back to job". */
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

interface ScanOutcomeProps extends OutcomeContent {
  job: JobSummary;
  children?: ReactNode;
}

/** The whole screen for any state of the scanner in which the camera is off. */
export function ScanOutcome({
  job,
  tone,
  icon,
  title,
  figure,
  message,
  action,
  secondaryAction,
  children,
}: ScanOutcomeProps): ReactElement {
  const navigation = useNavigation();
  useAnnouncement(joinParts(title, figure));
  const backAction = { label: 'Back to job', onPress: navigation.goBack };
  return (
    <ScrollScreen
      header={
        <DetailHeader
          leftButton="close"
          title={job.building.name}
          subtitle={joinParts(formatJobTitle(job), job.workType)}
        />
      }
      footer={
        <ActionBar>
          <Button {...(action ?? backAction)} />
          {action && <Button variant="text" {...(secondaryAction ?? backAction)} />}
        </ActionBar>
      }
    >
      <View style={styles.content}>
        <View style={[styles.halo, { backgroundColor: tones[tone].background }]}>
          <View style={[styles.badge, { backgroundColor: tones[tone].foreground }]}>
            <Icon name={icon} size={BADGE_SIZE / 2} color="inverse" />
          </View>
        </View>
        <View accessible role="alert" aria-live="assertive" style={styles.text}>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          {figure ? (
            <AppText variant="display" color={tone} align="center" tabular>
              {figure}
            </AppText>
          ) : null}
          <AppText variant="callout" color="secondary" align="center">
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  halo: { alignSelf: 'center', padding: spacing.md, borderRadius: radius.round },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  text: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
