import type { AMOUNTS } from '@/lib/records/fill-up';
import Big from 'big.js';
import { roundMoney } from '@/lib/money';

export type Amount = (typeof AMOUNTS)[number];

/** In the units they were typed in, since that is where the pump rounded: `litres` may hold gallons. */
export type Amounts = Record<Amount, number>;

/** One amount from the other two, which must be above 0. Only money is rounded. */
export function deriveAmount(wanted: Amount, { litres, unitPrice, totalCost }: Amounts): number {
  if (wanted === 'totalCost')
    return roundMoney(new Big(litres).times(unitPrice));
  return totalCost / (wanted === 'litres' ? unitPrice : litres);
}
