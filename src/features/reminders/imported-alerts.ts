import type { Transaction } from '@/lib/database/store';
import { latestOdometerKm } from '@/lib/database/readings';
import { isWithinLeadKm } from './standing';

/** An import is old news: run last in its transaction, this marks every distance already reached as alerted. */
export async function silenceReachedDistances(tx: Transaction): Promise<void> {
  for (const reminder of await tx.list('reminders', { status: 'upcoming', distanceAlerted: false })) {
    if (reminder.dueOdometerKm !== null && isWithinLeadKm(reminder, latestOdometerKm((await tx.logbook(reminder.carId))!)))
      await tx.update('reminders', reminder.id, { distanceAlerted: true });
  }
}
