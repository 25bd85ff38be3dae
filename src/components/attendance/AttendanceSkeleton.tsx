import type { ReactElement } from 'react';

import { Card, Skeleton, SkeletonBlock } from '../ui';

export function AttendanceSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="55%" height={28} />
        <SkeletonBlock height={96} />
      </Card>
      {['first', 'second'].map((key) => (
        <Card key={key}>
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="30%" />
        </Card>
      ))}
    </Skeleton>
  );
}
