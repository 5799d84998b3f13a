import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** `value`, but only once the screen is in front and has drawn a frame with it. Null until the first time. */
export function useAfterPaint<T>(value: T): T | null {
  const [painted, setPainted] = useState<T | null>(null);
  // An effect rather than `useIsFocused`, which would draw the screen again each time another covers it.
  useFocusEffect(useCallback(() => {
    // Not a transition: FlashList changes its own state while it renders, so an abandoned render corrupts it.
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => timer = setTimeout(() => setPainted(value)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]));
  return painted;
}
