import type { ComponentProps, ReactElement } from 'react';

import { ConfirmSheet } from '../ui';

/** Confirms the deletion of an update, a report line or a draft. */
export function DeletionSheet(props: ComponentProps<typeof ConfirmSheet>): ReactElement {
  return <ConfirmSheet cancelLabel="Keep it" destructive {...props} />;
}
