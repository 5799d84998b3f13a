import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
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
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [aspect, setAspect] = useState(1);
  const scale = useSharedValue(zoom);
  const shift = useSharedValue({ x: 0, y: 0 });
  const grabbed = useSharedValue({ x: 0, y: 0 });
  useEffect(() => scale.set(zoom), [scale, zoom]);
  const inView = (x: number, y: number, at: number): { x: number; y: number } => {
    'worklet';
    const shownWidth = Math.min(width, height * aspect) * at;
    const spareX = Math.max(0, shownWidth - width) / 2;
    const spareY = Math.max(0, shownWidth / aspect - height) / 2;
    return { x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };
  const style = useAnimatedStyle(() => {
    const { x, y } = inView(shift.get().x, shift.get().y, scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  const pinchedTo = (event: { scale: number }): number => clamp(zoom * event.scale, 1, MAX_ZOOM);
  const pinch = Gesture.Pinch().runOnJS(true).onUpdate(event => scale.set(pinchedTo(event))).onEnd(event => onZoom(pinchedTo(event)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    // From where the drag began: on a phone, `get` may not yet show the last `set`.
    .onBegin(() => grabbed.set(inView(shift.get().x, shift.get().y, zoom)))
    .onUpdate(event => shift.set(inView(grabbed.get().x + event.translationX, grabbed.get().y + event.translationY, zoom)))
    .onEnd((event, completed) => {
      if (completed && zoom === 1 && Math.abs(event.translationX) > PAGE_SWIPE)
        onPage(event.translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(20).onEnd(() => onZoom(toggledZoom(zoom)));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden" onLayout={event => setFrame(event.nativeEvent.layout)}>
        <Animated.View pointerEvents="none" style={[{ flex: 1 }, style]}>
          <StoredPhoto path={path} label={label} fit="contain" onLoad={({ source }) => setAspect(source.width / source.height)} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
