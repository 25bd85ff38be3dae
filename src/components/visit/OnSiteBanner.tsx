import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTimer } from '../../hooks/visit/useTimer';
import { useOpenVisit } from '../../hooks/visit/useVisits';
import type { Visit } from '../../types/api';
import { Banner } from '../ui';

interface VisitBannerProps {
  visit: Visit;
}

function VisitBanner({ visit }: VisitBannerProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      tone="success"
      icon="location"
      message={`On site at ${visit.buildingName}`}
      detail={useTimer(visit.checkInAt)}
      onPress={() => navigation.navigate('JobDetail', { jobId: visit.jobId })}
    />
  );
}

/** Shows the supplier's open visit and links to its job. */
export function OnSiteBanner(): ReactElement | null {
  const { data: visit } = useOpenVisit();
  return visit ? <VisitBanner visit={visit} /> : null;
}
