import type { Reminder } from '@/lib/records/reminder';
import { cachedBy } from '@/lib/cached-by';

const supersededIn = cachedBy((reminders: readonly Reminder[]) => new Set(reminders.filter(({ status }) => status === 'done').map(({ previousId }) => previousId)));

/** A completion can be undone until the successor that it started is done too. */
export function canReopen(reminders: readonly Reminder[], { id }: Reminder): boolean {
  return !supersededIn(reminders).has(id);
}
