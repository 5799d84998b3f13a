import { isRunningInExpoGo } from 'expo';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

/* eslint-disable ts/no-require-imports -- Metro bundles an asset where it is required. */

/** A build has its fonts embedded. The browser and Expo Go load them, and show the system's meanwhile. */
export function loadFonts(): void {
  if (Platform.OS !== 'web' && !isRunningInExpoGo())
    return;
  loadAsync({
    'Inter-Regular': require('../../../assets/fonts/Inter-Regular.ttf') as number,
    'Inter-Medium': require('../../../assets/fonts/Inter-Medium.ttf') as number,
    'Inter-Bold': require('../../../assets/fonts/Inter-Bold.ttf') as number,
  }).catch(() => {});
}
