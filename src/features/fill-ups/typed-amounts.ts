import type { Amount, Amounts } from './amounts';
import type { NumberEntry } from '@/lib/number-entry';
import type { FillUp } from '@/lib/records/fill-up';
import type { Units } from '@/lib/units';
import { t } from '@/lib/i18n';
import { readEntry } from '@/lib/number-entry';
import { AMOUNTS } from '@/lib/records/fill-up';
import { amountMeasures, amountsAgree, deriveAmount } from './amounts';

/** The three fields. The one to derive is the one left empty. */
export type TypedAmounts = Record<Amount, NumberEntry>;

/** In stored units. */
export type SettledAmounts = Amounts & { derived: Amount | null };

export type AmountsReading
  = | { state: 'incomplete'; errors: Partial<Record<Amount, string>> }
    | { state: 'settled'; amounts: SettledAmounts }
    | { state: 'mismatch'; recomputing: Record<Amount, SettledAmounts> };

function errorsIn(stored: Record<Amount, number | null>): Partial<Record<Amount, string>> {
  const errors: Partial<Record<Amount, string>> = {};
  for (const name of AMOUNTS) {
    if (Number.isNaN(stored[name]))
      errors[name] = t('errors.notNumber');
    else if (stored[name] === 0)
      errors[name] = t('errors.notPositive');
  }
  const [empty, alsoEmpty] = AMOUNTS.filter(name => stored[name] === null);
  if (empty && alsoEmpty)
    errors[empty] = t('fillUps.needTwo');
  return errors;
}

/** What the three fields come to. `saved` is the fill-up being edited: its amounts stay exactly as they are until one is touched. */
export function readAmounts(typed: TypedAmounts, units: Units, saved: FillUp | null): AmountsReading {
  if (saved && AMOUNTS.every(name => (name === saved.derived ? typed[name].text === '' : typed[name].kept === saved[name])))
    return { state: 'settled', amounts: { litres: saved.litres, unitPrice: saved.unitPrice, totalCost: saved.totalCost, derived: saved.derived } };

  const measures = amountMeasures(units);
  const each = <T>(valueOf: (name: Amount) => T): Record<Amount, T> => ({ litres: valueOf('litres'), unitPrice: valueOf('unitPrice'), totalCost: valueOf('totalCost') });
  const stored = each(name => readEntry(typed[name], measures[name]));
  const errors = errorsIn(stored);
  if (Object.keys(errors).length > 0)
    return { state: 'incomplete', errors };

  const given = each(name => stored[name] ?? 0);
  const shown = each(name => measures[name].toShown(given[name]));
  const deriving = (name: Amount): SettledAmounts => ({ ...given, [name]: measures[name].toStored(deriveAmount(name, shown)), derived: name });
  const empty = AMOUNTS.find(name => stored[name] === null);
  if (empty)
    return { state: 'settled', amounts: deriving(empty) };
  return amountsAgree(shown) ? { state: 'settled', amounts: { ...given, derived: null } } : { state: 'mismatch', recomputing: each(deriving) };
}
