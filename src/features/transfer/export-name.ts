import { toDay } from '@/lib/dates';

/** `backup-20260301`. */
export function datedName(prefix: string): string {
  return `${prefix}-${toDay(new Date()).replace(/-/g, '')}`;
}
