import type { ReactElement } from 'react';

import { Notice } from '../ui';

interface ReturnNoticeProps {
  comment: string | null;
}

export function ReturnNotice({ comment }: ReturnNoticeProps): ReactElement | null {
  return comment ? <Notice tone="warning" icon="arrow-undo" title="Statement returned" message={comment} /> : null;
}
