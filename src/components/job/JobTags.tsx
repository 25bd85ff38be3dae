import type { ReactElement } from 'react';

import type { JobStatus, Urgency } from '../../types/api';
import { Tag, type TagProps } from '../ui';

const STATUS_TAGS: Record<JobStatus, TagProps> = {
  offered: { label: 'Offered', icon: 'paper-plane', tone: 'info' },
  active: { label: 'Active', icon: 'construct', tone: 'active' },
  submitted: { label: 'Submitted', icon: 'receipt', tone: 'warning' },
  closed: { label: 'Closed', icon: 'checkmark-circle', tone: 'success' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'ban', tone: 'neutral' },
};

const URGENCY_TAGS: Record<Urgency, TagProps> = {
  urgent: { label: 'Urgent', icon: 'flash', tone: 'danger' },
  normal: { label: 'Normal', icon: 'calendar-clear', tone: 'neutral' },
};

interface JobStatusTagProps {
  status: JobStatus;
}

export function JobStatusTag({ status }: JobStatusTagProps): ReactElement {
  return <Tag {...STATUS_TAGS[status]} />;
}

interface UrgencyTagProps {
  urgency: Urgency;
}

export function UrgencyTag({ urgency }: UrgencyTagProps): ReactElement {
  return <Tag {...URGENCY_TAGS[urgency]} />;
}
