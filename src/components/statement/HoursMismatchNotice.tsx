import { secondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { Statement } from '../../types/api';
import { formatDuration } from '../../utils/dates';
import { Notice, type ButtonAction } from '../ui';

interface HoursMismatchNoticeProps {
  statement: Statement;
  action?: ButtonAction;
}

/** Renders nothing unless the server has marked billed and scanned time as different. */
export function HoursMismatchNotice({ statement, action }: HoursMismatchNoticeProps): ReactElement | null {
  const { formatHours } = useFormatters();
  const { hoursDiffer, labourHours, scannedSeconds } = statement;
  if (!hoursDiffer) {
    return null;
  }
  const differenceSeconds = Math.abs(labourHours * secondsInHour - scannedSeconds);
  const scannedTime = scannedSeconds > 0 ? formatDuration(scannedSeconds) : 'no time';
  return (
    <Notice
      tone="warning"
      title={`Hours differ by ${formatDuration(differenceSeconds)}`}
      message={`${formatHours(labourHours)} billed, ${scannedTime} scanned on site.`}
      action={action}
    />
  );
}
