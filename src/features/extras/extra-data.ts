import type { Repository } from '@/lib/database/repository';
import type { Extra } from '@/lib/records/extra';
import { correctCopiedReadings } from '@/lib/database/copied-readings';

/** `saved` is the record as it was, for an edit. */
export function saveExtra(repository: Repository, extra: Extra, saved: Extra | null): Promise<void> {
  return repository.transaction(async (tx) => {
    await (saved ? tx.update('extras', saved.id, extra) : tx.insert('extras', extra));
    await correctCopiedReadings(tx, extra.carId, saved, extra);
  });
}
