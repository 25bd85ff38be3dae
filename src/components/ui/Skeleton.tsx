import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  children: ReactNode;
}

/** Pulses its children and announces them as one loading indicator. */
export function Skeleton({ children }: SkeletonProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.stack, { opacity }]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = radius.thumbnail,
}: SkeletonBlockProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

function RowPlaceholder(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={48} height={48} borderRadius={radius.control} />
      <View style={styles.lines}>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="45%" />
      </View>
    </View>
  );
}

interface CardListSkeletonProps {
  cardCount?: number;
  /** Adds a row of tags to each card. */
  hasTags?: boolean;
}

export function CardListSkeleton({ cardCount = 4, hasTags = false }: CardListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <RowPlaceholder />
          {hasTags && (
            <View style={styles.row}>
              <SkeletonBlock width={76} height={24} borderRadius={radius.control} />
              <SkeletonBlock width={84} height={24} borderRadius={radius.control} />
            </View>
          )}
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <RowPlaceholder />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Card>
      <Card>
        <RowPlaceholder />
        <RowPlaceholder />
        <RowPlaceholder />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  block: { backgroundColor: colors.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
