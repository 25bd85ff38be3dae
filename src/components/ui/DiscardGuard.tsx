import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  /** With Formik, pass `dirty && !isSubmitting`, so that the submit handler can navigate away. */
  enabled: boolean;
  /** Called when the user confirms, before the screen closes. */
  onDiscard?: () => void;
}

/** Asks before a screen with unsaved input is left by button, gesture or Android's back button. */
export function DiscardGuard({ enabled, onDiscard }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const confirmedAction = useRef<NavigationAction>(undefined);
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      visible={blockedAction !== undefined}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        confirmedAction.current = blockedAction;
        setBlockedAction(undefined);
      }}
      onHidden={() => {
        if (confirmedAction.current) {
          onDiscard?.();
          navigation.dispatch(confirmedAction.current);
        }
      }}
    />
  );
}
