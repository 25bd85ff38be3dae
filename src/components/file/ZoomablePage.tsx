import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePageProps {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Scales `children` by pinch or double tap, and pans them while zoomed. */
export function ZoomablePage({ width, height, isZoomed, onZoomChange, children }: ZoomablePageProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveTo(x: number, y: number): void {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -overflow * width, overflow * width));
    offsetY.set(clamp(y, -overflow * height, overflow * height));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      scale.set(nextScale);
      // Keeps the point between the fingers stationary.
      moveTo(
        offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
        offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveTo(offsetX.get() + changeX, offsetY.get() + changeY));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale)));
      scheduleOnRN(onZoomChange, nextScale > 1);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  content: { flex: 1 },
});
