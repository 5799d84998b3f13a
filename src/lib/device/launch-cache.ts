import type { MMKV } from 'react-native-mmkv';
import { isRunningInExpoGo } from 'expo';

const KEY = 'launchCarId';

let cache: MMKV | undefined;

/** Expo Go has no MMKV and throws on importing it. There the cache is always empty. */
function open(): MMKV | undefined {
  if (!isRunningInExpoGo())
    // eslint-disable-next-line ts/no-require-imports
    cache ??= (require('react-native-mmkv') as typeof import('react-native-mmkv')).createMMKV();
  return cache;
}

/** A copy of the setting that can be read before the database is open. */
export function cachedLaunchCar(): string | null {
  return open()?.getString(KEY) || null;
}

export function cacheLaunchCar(carId: string | null): void {
  if (carId !== cachedLaunchCar())
    open()?.set(KEY, carId ?? '');
}
