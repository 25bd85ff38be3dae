import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { SwitchRow } from '../ui';

export function NotificationRow(): ReactElement {
  const { push, links, snackbar } = useServices();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const isEnabled = updateProfile.isPending
    ? Boolean(updateProfile.variables.notificationsEnabled)
    : user.notificationsEnabled;

  async function checkPermission(): Promise<void> {
    if (!(await push.requestPermission())) {
      snackbar.show('Your phone blocks Portone’s notifications.', {
        label: 'Settings',
        onPress: () => void links.openSettings(),
      });
    }
  }

  function setEnabled(notificationsEnabled: boolean): void {
    updateProfile.mutate(
      { notificationsEnabled },
      {
        onSuccess: notificationsEnabled ? checkPermission : undefined,
        onError: (error) => snackbar.show(error.message),
      },
    );
  }

  return (
    <SwitchRow
      icon={isEnabled ? 'notifications' : 'notifications-off'}
      title="Notifications"
      subtitle={isEnabled ? 'Alerts and e-mail about your jobs' : 'Off. Your lists still update.'}
      value={isEnabled}
      disabled={updateProfile.isPending}
      onValueChange={setEnabled}
    />
  );
}
