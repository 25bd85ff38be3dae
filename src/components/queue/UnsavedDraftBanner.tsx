import type { ReactElement } from 'react';

import { Banner } from '../ui';

/** For a form whose draft could not be written to storage, and so would not survive a restart. */
export function UnsavedDraftBanner(): ReactElement {
  return <Banner tone="danger" icon="alert-circle" message="Draft not saved. Free some space on this phone." />;
}
