import type { ReactElement } from 'react';

import { usePendingCounts } from '../../hooks/queue/usePendingCounts';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useConfirmation } from '../../hooks/useConfirmation';
import { formatCount } from '../../utils/text';
import { Button, ConfirmSheet, Notice } from '../ui';

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const unsentCount = usePendingCounts().all.totalCount;
  const { requestConfirmation, sheetProps } = useConfirmation(signOut);

  return (
    <>
      <Button variant="dangerOutline" icon="log-out-outline" label="Sign out" onPress={requestConfirmation} />
      <ConfirmSheet
        {...sheetProps}
        title="Sign out?"
        message="This phone will stop receiving your notifications."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay"
        destructive
      >
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload"
            title={`${formatCount(unsentCount, 'item has', 'items have')} not been sent`}
            message="Unsent work stays on this phone. The administrator won’t get it until you sign in here again."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
