import { router } from 'expo-router';
import { routes } from './routes';

/** Opens a screen. Unlike a push, a double tap opens it once. */
export function goTo(route: string): void {
  router.navigate(route);
}

/** A screen opened by a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack())
    router.back();
  else
    router.replace(routes.garage);
}
