import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

/** An icon, a sentence and the next action, centred in the free space. */
export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        {title ? (
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="callout" color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

interface NoResultsStateProps {
  searchText: string;
}

export function NoResultsState({ searchText }: NoResultsStateProps): ReactElement {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No results"
      message={`Nothing matches “${searchText.trim()}”. Check the spelling or try fewer words.`}
    />
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'This did not load', message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { gap: spacing.xs, width: '100%', maxWidth: 320 },
});
