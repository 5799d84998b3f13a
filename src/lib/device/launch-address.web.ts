import type { Redirect } from './launch-address';

/** A new history entry, so that the browser's own Back leads to the Garage too. */
export function steerLaunch(redirect: Redirect): void {
  const path = redirect({ path: location.pathname, initial: true });
  if (path !== location.pathname)
    history.pushState(null, '', path);
}
