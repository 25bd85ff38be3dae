import type { ReactElement } from 'react';

import type { Visit } from '../../types/api';
import { formatDay } from '../../utils/dates';
import { Card, Divider, SectionHeader } from '../ui';
import { VisitFlags } from './VisitFlags';
import { VisitTimes } from './VisitTimes';

interface VisitCardProps {
  visit: Visit;
}

export function VisitCard({ visit }: VisitCardProps): ReactElement {
  return (
    <Card>
      <SectionHeader title={formatDay(visit.checkInAt)} />
      <Divider />
      <VisitTimes visit={visit} />
      <VisitFlags visit={visit} />
    </Card>
  );
}
