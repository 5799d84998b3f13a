import type { Alert, Permission } from './notifications';

// A page can alert only while it is open, so its schedule is a set of timers.
const pending = new Map<string, Alert & { timer: ReturnType<typeof setTimeout> }>();
const LONGEST_TIMER_MS = 2 ** 31 - 1;

let onTap: ((carId: string) => void) | undefined;

export async function alertPermission(): Promise<Permission> {
  if (!('Notification' in globalThis))
    return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestAlertPermission(): Promise<void> {
  await Notification.requestPermission();
}

export async function pendingAlerts(): Promise<Alert[]> {
  return [...pending.values()];
}

export async function cancelAlert(id: string): Promise<void> {
  clearTimeout(pending.get(id)?.timer);
  pending.delete(id);
}

export async function scheduleAlert(alert: Alert, at = 0): Promise<void> {
  await cancelAlert(alert.id);
  const wait = at - Date.now();
  if (wait > 0) {
    pending.set(alert.id, { ...alert, timer: setTimeout(() => void scheduleAlert(alert, at), Math.min(wait, LONGEST_TIMER_MS)) });
    return;
  }
  new Notification(alert.title, { body: alert.body, tag: alert.id }).onclick = () => {
    window.focus();
    onTap?.(alert.carId);
  };
}

export function listenToAlerts(listener: (carId: string) => void): () => void {
  onTap = listener;
  return () => onTap = undefined;
}
