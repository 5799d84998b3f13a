import { t } from './i18n';

/** A refusal whose message is written for the user, in their language. */
export class UserError extends Error {}

/** A refusal of particular fields, keyed by column name. Forms show each message under its field. */
export class InputError extends UserError {
  constructor(readonly fields: Readonly<Record<string, string>>) {
    super(Object.values(fields).join(' '));
  }
}

/** iOS words a file error in the phone's language. */
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|n.t enough space|out of space|quota|空间不足|没有足够.{0,4}空间|已满/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(error));
}

export function describeError(error: unknown): string {
  if (error instanceof UserError)
    return error.message;
  return isDiskFull(error) ? t('errors.diskFull') : t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}
