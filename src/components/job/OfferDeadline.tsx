import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { formatDuration, formatTimestamp, getElapsedSeconds } from '../../utils/dates';
import { Banner } from '../ui';

interface OfferDeadlineProps {
  expiresAt: string;
}

/** The time at which an offer passes to a backup supplier. */
export function OfferDeadline({ expiresAt }: OfferDeadlineProps): ReactElement {
  const now = useNow();
  const remainingSeconds = getElapsedSeconds(now, expiresAt);
  return (
    <Banner
      tone="warning"
      icon="alarm"
      message={`Reply by ${formatTimestamp(expiresAt, now)} or it goes to another supplier`}
      detail={remainingSeconds < 60 ? '< 1 min' : formatDuration(remainingSeconds)}
    />
  );
}
