import type { AMOUNTS } from '@/lib/records/fill-up';
import type { Measure, Units } from '@/lib/units';
import Big from 'big.js';
import { roundMoney, toCents } from '@/lib/money';

export type Amount = (typeof AMOUNTS)[number];

/** In the units they were typed in, since that is where the pump rounded: `litres` may hold gallons. */
export type Amounts = Record<Amount, number>;

/** One amount from the other two, which must be above 0. Only money is rounded. */
export function deriveAmount(wanted: Amount, { litres, unitPrice, totalCost }: Amounts): number {
  if (wanted === 'totalCost')
    return roundMoney(new Big(litres).times(unitPrice));
  return totalCost / (wanted === 'litres' ? unitPrice : litres);
}

const TOLERANCE_CENTS = 5;

/** Whether three typed amounts are as close as a pump's rounding leaves them. */
export function amountsAgree(amounts: Amounts): boolean {
  return Math.abs(toCents(deriveAmount('totalCost', amounts)) - toCents(amounts.totalCost)) <= TOLERANCE_CENTS;
}

/** `given`, if `paid` could be that price less a discount. Anything else was a typing slip. */
export function beforeDiscount(given: number | null | undefined, paid: number): number | null {
  return given && given > paid && given <= paid * 2 ? given : null;
}

export function amountMeasures({ volume, price, money }: Units): Record<Amount, Measure> {
  return { litres: volume, unitPrice: price, totalCost: money };
}
