import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';

const MB = 2 ** 20;

export const LIMITS = {
  rows: 200_000,
  csvBytes: 50 * MB,
  photoBytes: 25 * MB,
  entries: 20_000,
  /** What a zip can address without its 64-bit extension. */
  archiveBytes: 2 ** 32 - 2,
};

export function checkLimit(limit: keyof typeof LIMITS, amount: number, file: string): void {
  if (amount > LIMITS[limit])
    throw new UserError(t(`transfer.limits.${limit}`, { file }));
}
