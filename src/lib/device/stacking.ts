import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

// How screens cover each other. A phone's own stack needs no help.
export const STACKING: NativeStackNavigationOptions = {};

export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return children;
}
