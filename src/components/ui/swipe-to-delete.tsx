import type { ReactNode } from 'react';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from './icon';

const REACH = 72;
const SPRING_MS = 150;

type SwipeToDeleteProps = {
  onDelete: () => void;
  /** The row. It must ignore presses while `pulling`: the browser takes the end of a drag for a click. */
  children: (pulling: boolean) => ReactNode;
};

/** Pulling its row far enough to the left calls `onDelete`, which asks first. The row springs back either way. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const offset = useSharedValue(0);
  const [pulling, setPulling] = useState(false);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onStart(() => setPulling(true))
    .onUpdate(event => offset.set(Math.min(0, Math.max(event.translationX, -2 * REACH))))
    .onEnd((event, completed) => {
      offset.set(withTiming(0, { duration: SPRING_MS }));
      setTimeout(setPulling, SPRING_MS, false);
      if (completed && event.translationX < -REACH)
        onDelete();
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {pulling && <View className="absolute inset-0 items-end justify-center bg-overdue pr-6"><Icon glyph={Trash} color="page" /></View>}
        <Animated.View style={shifted}>
          <View className="bg-page">{children(pulling)}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
