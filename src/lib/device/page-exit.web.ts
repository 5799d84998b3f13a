type NavigateEvent = Event & { navigationType?: string; userInitiated?: boolean };

/** The browser's Back button becomes the app's own. On a reload or a closed tab, the browser does the asking. */
export function holdPage(onBack: () => void): () => void {
  const held = new AbortController();
  const { signal } = held;
  addEventListener('beforeunload', event => event.preventDefault(), { signal });
  (globalThis as { navigation?: EventTarget }).navigation?.addEventListener('navigate', (event: NavigateEvent) => {
    if (event.navigationType === 'traverse' && event.userInitiated && event.cancelable) {
      event.preventDefault();
      onBack();
    }
  }, { signal });
  return () => held.abort();
}
