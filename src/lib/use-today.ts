import type { Day } from './dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { daysAfter, localDate, toDay } from './dates';

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => state === 'active' && listener());
  return () => subscription.remove();
}

const today = (): Day => toDay(new Date());

function onNewDay(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function check(): void {
    listener();
    clearTimeout(timer);
    timer = setTimeout(check, Math.max(1000, localDate(daysAfter(today(), 1)).getTime() - Date.now()));
  }
  check();
  const stop = onForeground(check);
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** Today's date, renewed at midnight and on return to the foreground. */
export function useToday(): Day {
  return useSyncExternalStore(onNewDay, today);
}
