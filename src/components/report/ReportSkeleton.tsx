import type { ReactElement } from 'react';

import { radius } from '../../theme';
import { Card, Skeleton, SkeletonBlock } from '../ui';

const LINE_COUNT = 3;

export function ReportSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={120} borderRadius={radius.card} />
      <SkeletonBlock width="25%" height={16} />
      {Array.from({ length: LINE_COUNT }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="35%" />
        </Card>
      ))}
    </Skeleton>
  );
}
