import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** `value`, but only once the screen is in front and has drawn a frame with it. Null until the first time. */
export function useAfterPaint<T>(value: T): T | null {
  // `useIsFocused` would draw the screen again each time another covers it, and `useFocusEffect` just after it mounts.
  const navigation = useNavigation();
  const [painted, setPainted] = useState<T | null>(null);
  useEffect(() => {
    let frame: number;
    let timer: ReturnType<typeof setTimeout>;
    // Not a transition: FlashList changes its own state while it renders, so an abandoned render corrupts it.
    const awaitPaint = (): number => frame = requestAnimationFrame(() => timer = setTimeout(() => setPainted(value)));
    if (navigation.isFocused())
      awaitPaint();
    const unsubscribe = navigation.addListener('focus', awaitPaint);
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [navigation, value]);
  return painted;
}
