import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { SlideInUp, SlideOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIncomingMessage } from '../../hooks/shell/useIncomingMessage';
import { useOpenedJobListener } from '../../hooks/shell/useOpenedJobListener';
import { setPendingJobId } from '../../stores/pendingJobStore';
import { colors, radius, shadows, spacing } from '../../theme';
import { IconButton, ListRow } from '../ui';

/** Slides in over any screen when a push message arrives, and opens the message's job when pressed. */
export function IncomingBanner(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { message, dismiss, dismissJob } = useIncomingMessage();
  useOpenedJobListener(dismissJob);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    }
  }, [message]);

  if (message === null) {
    return null;
  }

  function openJob(jobId: string): void {
    dismiss();
    setPendingJobId(jobId);
  }

  return (
    <Animated.View
      role="status"
      aria-label="New notification"
      entering={SlideInUp}
      exiting={SlideOutUp}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <View style={styles.message}>
        <ListRow
          icon="notifications"
          title={message.title}
          subtitle={message.body}
          chevron={false}
          onPress={() => openJob(message.jobId)}
        />
      </View>
      <IconButton icon="close" label="Dismiss notification" color="secondary" onPress={dismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  message: { flex: 1 },
});
