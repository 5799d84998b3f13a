import type { ReactNode } from 'react';
import { clamp } from 'es-toolkit/math';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { StoredPhoto } from '@/components/stored-photo';

const MAX_ZOOM = 5;
const TAP_ZOOM = 2.5;
const PAGE_SWIPE = 60;

type ZoomablePhotoProps = { path: string; label: string; zoom: number; onZoom: (zoom: number) => void; onPage: (step: -1 | 1) => void };

export function toggledZoom(zoom: number): number {
  return zoom > 1 ? 1 : TAP_ZOOM;
}

/** Pinch or double-tap to zoom. A drag moves a zoomed photo, and otherwise turns the page. */
export function ZoomablePhoto({ path, label, zoom, onZoom, onPage }: ZoomablePhotoProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const pinched = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });
  const grabbed = useSharedValue({ x: 0, y: 0 });
  const style = useAnimatedStyle(() => {
    const { x, y } = zoom > 1 ? shift.get() : { x: 0, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom * pinched.get() }] };
  });
  const within = (value: number, size: number): number => clamp(value, -size * (zoom - 1) / 2, size * (zoom - 1) / 2);

  const pinch = Gesture.Pinch().runOnJS(true).onUpdate(event => pinched.set(event.scale)).onEnd((event) => {
    onZoom(clamp(zoom * event.scale, 1, MAX_ZOOM));
    pinched.set(1);
  });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    // From where the drag began: on a phone, `get` may not yet show the last `set`.
    .onBegin(() => grabbed.set(shift.get()))
    .onUpdate(event => shift.set({ x: within(grabbed.get().x + event.translationX, width), y: within(grabbed.get().y + event.translationY, height) }))
    .onEnd((event, completed) => {
      if (completed && zoom === 1 && Math.abs(event.translationX) > PAGE_SWIPE)
        onPage(event.translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(20).onEnd(() => onZoom(toggledZoom(zoom)));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View pointerEvents="none" style={[{ flex: 1 }, style]}><StoredPhoto path={path} label={label} fit="contain" /></Animated.View>
      </View>
    </GestureDetector>
  );
}
