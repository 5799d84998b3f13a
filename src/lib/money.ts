import Big from 'big.js';

/** Whole hundredths of the currency. Sums are made in these, since adding floats drifts. */
export type Cents = number;

/** Rounds half up in decimal, where `toFixed` and `Math.round` would turn 1.005 into 1.00. */
export function roundMoney(amount: number | Big): number {
  if (typeof amount === 'number' && toCents(amount) / 100 === amount)
    return amount;
  return new Big(amount).round(2, Big.roundHalfUp).toNumber();
}

/** For amounts that are rounded already, as every stored one is. */
export function toCents(amount: number): Cents {
  return Math.round(amount * 100);
}

export function sumMoney<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((cents, item) => cents + toCents(amountOf(item)), 0) / 100;
}
