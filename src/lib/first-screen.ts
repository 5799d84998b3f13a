import { SplashScreen } from 'expo-router';
import { create } from 'zustand';

/** Lets the first screen paint, and take a first tap, before anything else competes for the thread. */
const SETTLE_MS = 300;

/** True once a screen has shown its data. Work that no screen needs waits for it. */
export const useFirstScreenShown = create<boolean>(() => false);

/** An effect for screens to run when they mount. The splash stays until the first one does. */
export function reportScreenShown(): () => void {
  if (!useFirstScreenShown.getState())
    void SplashScreen.hideAsync();
  const timer = setTimeout(() => useFirstScreenShown.setState(true), SETTLE_MS);
  return () => clearTimeout(timer);
}
