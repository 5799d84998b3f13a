import type { TextKey } from '../i18n';
import * as z from 'zod/mini';
import { toCents } from '../money';

const MAX_TEXT_LENGTH = 2000;
const MAX_KM = 20_000_000;
const MAX_MONEY = 99_999_999_999;

/** A check's message is a translation key, worded when the error is shown. */
export function says(key: TextKey): { error: string } {
  return { error: key };
}

export const number = z.number({ error: (issue): TextKey => (issue.input === null ? 'errors.required' : 'errors.notNumber') });
export const positive = number.check(z.gt(0, says('errors.notPositive')));

export const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
export const text = z.string(says('errors.required')).check(
  z.minLength(1, says('errors.required')),
  z.maxLength(MAX_TEXT_LENGTH, says('errors.tooLong')),
  // SQLite would drop everything after it.
  z.refine(value => !value.includes('\0'), says('errors.nulCharacter')),
);
export const moment = z.iso.datetime({ offset: true, ...says('errors.notDate') });
export const day = z.iso.date(says('errors.notDate'));
export const km = number.check(z.gte(0), z.lte(MAX_KM, says('errors.tooLarge')));
export const positiveKm = km.check(z.gt(0, says('errors.notPositive')));
export const money = number.check(z.gte(0), z.lte(MAX_MONEY, says('errors.tooLarge')), z.refine(amount => toCents(amount) / 100 === amount));

export function whole(min: number, max: number, key: TextKey): z.ZodMiniNumber {
  return number.check(z.refine(value => Number.isInteger(value) && value >= min && value <= max, says(key)));
}

/** A column that may be empty. Empty is always null, never `''` or 0. */
export function optional<T extends z.ZodMiniType>(schema: T): z.ZodMiniDefault<z.ZodMiniNullable<T>> {
  return z._default(z.nullable(schema), null);
}

export function flag(fallback: boolean): z.ZodMiniDefault<z.ZodMiniBoolean> {
  return z._default(z.boolean(), fallback);
}

/** What a text field stores. */
export function trimmedOrNull(typed: string): string | null {
  return typed.trim() || null;
}
