import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

export type Stacking = { options: NativeStackNavigationOptions; layout?: (props: { children: ReactElement }) => ReactElement };

/** How screens cover each other. A phone's own stack needs no help. */
export const stacking: Stacking = { options: {} };
