import type { ReactElement } from 'react';

import { Notice } from '../ui';

interface InactiveJobNoticeProps {
  message: string;
}

/** Explains a form that lost its submit button because the job's status changed while it was open. */
export function InactiveJobNotice({ message }: InactiveJobNoticeProps): ReactElement {
  return <Notice tone="warning" icon="lock-closed" title="This job is no longer active" message={message} />;
}
