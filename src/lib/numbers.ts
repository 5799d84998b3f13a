import Big from 'big.js';

/**
 * What a lone `.` or `,` before exactly three digits means: thousands in an
 * odometer or an amount of money, the decimal mark in litres or a unit price.
 */
export type NumberStyle = 'grouped' | 'decimal';

const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^(?:\d+[.,]?|\d*[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function toAscii(text: string): string {
  // Full-width forms and spaces only: NFKC on everything would read 10² as 102.
  return text.replace(/[\uFF01-\uFF5E\s]/g, character => character.normalize('NFKC')).replace(/。/g, '.').trim();
}

/** Reads a typed number: null for an empty field, NaN for anything but a number of 0 or more. */
export function readNumber(typed: string, style: NumberStyle): number | null {
  const text = toAscii(typed);
  if (text === '')
    return null;
  if (UNGROUPED.test(text) && !(style === 'grouped' && EITHER_WAY.test(text)))
    return Number(text.replace(',', '.'));
  const [, whole, , fraction = ''] = GROUPED.exec(text) ?? [];
  return whole === undefined ? Number.NaN : Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

/** True for text such as `1,789`, which the two styles read differently. */
export function readsBothWays(typed: string): boolean {
  return EITHER_WAY.test(toAscii(typed));
}

/** Text for an input field that `readNumber` reads back as the same rounded value. */
export function toTyped(value: number, style: NumberStyle, maxDecimals: number, minDecimals = 0): string {
  const text = toDecimals(value, minDecimals, maxDecimals);
  return style === 'grouped' && EITHER_WAY.test(text) ? `${text}0` : text;
}

function toDecimals(value: number, min: number, max: number): string {
  const rounded = new Big(value).round(max, Big.roundHalfUp);
  return rounded.toFixed(Math.max(min, rounded.c.length - rounded.e - 1));
}

/** `1,234.50`. English and Chinese write numbers alike, and Intl is slow on Android. */
export function formatNumber(value: number, minDecimals = 0, maxDecimals = minDecimals): string {
  return toDecimals(value, minDecimals, maxDecimals).replace(/\d+/, whole => whole.replace(/\B(?=(?:\d{3})+$)/g, ','));
}
