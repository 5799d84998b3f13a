type NavigateEvent = Event & { navigationType?: string; userInitiated?: boolean };

const catchers: (() => void)[] = [];

// A browser lets a page stop Back only once between two touches.
(globalThis as { navigation?: EventTarget }).navigation?.addEventListener('navigate', (event: NavigateEvent) => {
  if (catchers.length > 0 && event.navigationType === 'traverse' && event.userInitiated && event.cancelable) {
    event.preventDefault();
    catchers.at(-1)!();
  }
});

export function catchBack(onBack: () => void): () => void {
  catchers.push(onBack);
  return () => void catchers.splice(catchers.lastIndexOf(onBack), 1);
}

/** On a reload or a closed tab, the browser does the asking. */
export function holdScreen(onBack: () => void): () => void {
  const ask = (event: Event): void => event.preventDefault();
  const release = catchBack(onBack);
  addEventListener('beforeunload', ask);
  return () => {
    release();
    removeEventListener('beforeunload', ask);
  };
}
