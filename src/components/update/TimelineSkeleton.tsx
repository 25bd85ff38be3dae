import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock, TimelineItem } from '../ui';

const ROW_COUNT = 3;

export function TimelineSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <TimelineItem key={index} icon="ellipse-outline" color="secondary" isLast={index === ROW_COUNT - 1}>
            <Card>
              <SkeletonBlock width="45%" height={16} />
              <SkeletonBlock width="30%" />
              <SkeletonBlock height={index === 0 ? 80 : 12} />
            </Card>
          </TimelineItem>
        ))}
      </View>
    </Skeleton>
  );
}
