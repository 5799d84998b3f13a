import type { Repository } from '@/lib/database/repository';
import { getRepository } from '@/lib/database/connection';
import { describeError } from '@/lib/errors';
import { toast } from './ui/toast';

/** Runs what a tap outside a form asks for, and shows a failure as a toast. */
export function attempt(action: (repository: Repository) => Promise<unknown>): void {
  getRepository().then(action).catch((error: unknown) => toast(describeError(error), 'failed'));
}
