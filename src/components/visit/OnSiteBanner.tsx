import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenVisit } from '../../hooks/visit/useVisits';
import { useVisitTimer } from '../../hooks/visit/useVisitTimer';
import type { Visit } from '../../types/api';
import { Banner } from '../ui';

interface VisitBannerProps {
  visit: Visit;
}

function VisitBanner({ visit }: VisitBannerProps): ReactElement {
  const navigation = useNavigation();
  const { jobId, buildingName, checkInAt } = visit;
  const elapsedTime = useVisitTimer(checkInAt);
  const openJob = (): void => navigation.navigate('JobDetail', { jobId });
  return elapsedTime === null ? (
    <Banner tone="warning" icon="alarm" message={`Visit auto-closed at ${buildingName}`} onPress={openJob} />
  ) : (
    <Banner
      tone="success"
      icon="location"
      message={`On site at ${buildingName}`}
      detail={elapsedTime}
      onPress={openJob}
    />
  );
}

/** Shows the supplier's open visit and links to its job. */
export function OnSiteBanner(): ReactElement | null {
  const { data: visit } = useOpenVisit();
  return visit ? <VisitBanner visit={visit} /> : null;
}
