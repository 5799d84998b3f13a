import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsFocused } from 'expo-router';

// The browser's stack gives a covered screen `display: none`. Its list then measures every row
// as 0 high, and going back lays it all out again. Here it stays in place, merely invisible.
export const STACKING: NativeStackNavigationOptions = { presentation: 'transparentModal' };

export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, visibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</div>;
}
