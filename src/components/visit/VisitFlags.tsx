import type { ReactElement } from 'react';

import type { Visit } from '../../types/api';
import { AUTO_CLOSE_HOURS } from '../../utils/autoClose';
import { Tag, TagRow, type TagProps } from '../ui';

interface VisitFlag extends TagProps {
  isSet: (visit: Visit) => boolean;
}

const VISIT_FLAGS: VisitFlag[] = [
  {
    label: `Auto-closed after ${AUTO_CLOSE_HOURS} h`,
    icon: 'alarm',
    tone: 'warning',
    isSet: (visit) => visit.autoClosed,
  },
  {
    label: 'Closed by cancellation',
    icon: 'close-circle',
    tone: 'neutral',
    isSet: (visit) => visit.closedByCancellation,
  },
  { label: 'No DUVRI on file', icon: 'shield', tone: 'neutral', isSet: (visit) => !visit.duvriOnFile },
];

interface VisitFlagsProps {
  visit: Visit;
}

export function VisitFlags({ visit }: VisitFlagsProps): ReactElement | null {
  const flags = VISIT_FLAGS.filter(({ isSet }) => isSet(visit));
  if (flags.length === 0) {
    return null;
  }
  return (
    <TagRow>
      {flags.map(({ label, icon, tone }) => (
        <Tag key={label} label={label} icon={icon} tone={tone} />
      ))}
    </TagRow>
  );
}
