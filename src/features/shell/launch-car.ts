import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { cachedLaunchCar } from '@/lib/device/launch-cache';
import { usePreferences } from '@/lib/preferences/store';
import { routes } from '@/lib/routes';

/** `/`, `tankful://` and Expo Go's `exp://host:port` with or without its `/--/`. */
const ROOT_ADDRESS = /^(?:tankful:\/\/|exps?:\/\/[^/?]+(?:\/--)?)?\/?(?:\?.*)?$/;

/** `guess` is the screen that the cache opened; `settled` says that the database has had its word. */
export const useLaunch = create(() => ({ guess: routes.garage, settled: false }));

function addressOf(launchCarId: string | null): string {
  return launchCarId === null ? routes.garage : routes.dashboard(launchCarId);
}

/** Turns a plain launch into the launch car's address before any screen is chosen. */
export function redirectLaunch({ path, initial }: { path: string; initial: boolean }): string {
  const carId = initial && ROOT_ADDRESS.test(path) ? cachedLaunchCar() : null;
  if (carId === null)
    return path;
  useLaunch.setState({ guess: addressOf(carId) });
  return addressOf(carId);
}

/** Opens the launch car where the cache did not: in Expo Go, or when it was out of date. */
export function LaunchCar(): null {
  const pathname = usePathname();
  const [launch] = useState(() => ({ from: pathname, to: pathname === useLaunch.getState().guess ? addressOf(usePreferences.getState().settings.launchCarId) : pathname }));

  useEffect(() => {
    if (launch.from === launch.to)
      return;
    if (launch.from !== routes.garage)
      router.dismissTo(routes.garage);
    if (launch.to !== routes.garage)
      router.push(launch.to);
  }, [launch]);

  useEffect(() => {
    if (pathname === launch.to)
      useLaunch.setState({ settled: true });
  }, [launch, pathname]);

  return null;
}
