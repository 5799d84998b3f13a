/** Calls `onBack` in place of a way out that the router cannot stop, until the returned function is called. A phone has none. */
export function holdPage(_onBack: () => void): () => void {
  return () => {};
}
