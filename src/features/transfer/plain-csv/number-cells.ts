import type { NamedUnits } from './columns';
import type { NumberStyle } from '@/lib/numbers';
import Big from 'big.js';
import { readNumber } from '@/lib/numbers';
import { unitsBeside } from './columns';

export type DecimalMark = '.' | ',';

/** How a number may be written with each decimal mark. */
export const FORMS = {
  '.': /^(?:\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})?(?:\.\d*)?$/,
  ',': /^(?:\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+)?(?:,\d*)?$/,
};
const BARE = /^[\d.,]*$/;

/** A cell's digits and separators, apart from any units around them. Null if it holds other text. */
export function splitNumber(cell: string): { digits: string; units?: NamedUnits } | null {
  if (BARE.test(cell))
    return { digits: cell };
  const text = cell.normalize('NFKC').replace(/。/g, '.').trim().replace(/^'/, '');
  if (/^(?:[-–—]|n\/a|null)?$/i.test(text))
    return { digits: '' };
  const scientific = /^(\d)([.,]?)(\d*)e([-+]?\d\d?)$/i.exec(text);
  if (scientific)
    return { digits: new Big(`${scientific[1]}.${scientific[3]}e${scientific[4]}`).toFixed().replace('.', scientific[2] || '.') };
  const [start, end] = [text.search(/[.,]?\d/), text.search(/\d\D*$/) + 1];
  const units = start < 0 || text.length > 60 ? null : unitsBeside(text.slice(0, start) + text.slice(end));
  return units && { digits: text.slice(start, end), units };
}

/** For comparing cells before the file's decimal mark is known: 0 for an empty one, NaN for text. */
export function roughNumber(cell = '', style: NumberStyle = 'grouped'): number {
  return readNumber(splitNumber(cell)?.digits ?? '?', style) ?? 0;
}

/** Null for an empty cell, NaN for one that is no number with this decimal mark. */
export function readDigits(digits: string, mark: DecimalMark): number | null {
  if (digits === '')
    return null;
  if (!FORMS[mark].test(digits))
    return Number.NaN;
  return Number(mark === '.' ? digits.replace(/[^\d.]/g, '') : digits.replace(/[^\d,]/g, '').replace(',', '.'));
}
