import { randomUUID } from 'expo-crypto';

export function newId(): string {
  return randomUUID();
}

/** For thousands of ids at once: a random UUID whose last digits count up, which saves a native call for each. */
export function idSeries(): () => string {
  const stem = newId().slice(0, -6);
  let count = 0;
  return () => stem + (count++).toString(16).padStart(6, '0');
}
