import type { ReactNode } from 'react';
import { useIsFocused } from 'expo-router';
import { GarageScreen } from '@/features/garage/garage-screen';
import { useFirstScreenShown } from '@/lib/first-screen';
import { useLaunch } from './launch-car';

/** The Garage, held back while the app opens on another screen: it must neither flash nor delay that one. */
export function HomeScreen(): ReactNode {
  const settled = useLaunch(launch => launch.settled);
  const focused = useIsFocused();
  return useFirstScreenShown() || (settled && focused) ? <GarageScreen /> : null;
}
