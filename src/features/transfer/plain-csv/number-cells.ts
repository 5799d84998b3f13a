import type { NamedUnits, Role } from './columns';
import type { Sheet } from './find-sheet';
import type { Decide } from './questions';
import Big from 'big.js';
import { t } from '@/lib/i18n';
import { readsBothWays } from '@/lib/numbers';
import { rowError } from '../row-errors';
import { unitsBeside } from './columns';

const NUMBER_ROLES = ['odometerKm', 'litres', 'unitPrice', 'totalCost', 'price'] as const;
export type DecimalMark = '.' | ',';

const FORMS = {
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

/** Null for an empty cell, NaN for one that is no number with this decimal mark. */
export function readDigits(digits: string, mark: DecimalMark): number | null {
  if (digits === '')
    return null;
  if (!FORMS[mark].test(digits))
    return Number.NaN;
  return Number(mark === '.' ? digits.replace(/[^\d.]/g, '') : digits.replace(/[^\d,]/g, '').replace(',', '.'));
}

type Sighting = { row: number; text: string };

/** One decimal mark for the whole file: what its numbers prove, else what is all but certain, else what the user says. */
export function decimalMarkOf({ name, header, delimiter, columns, rows }: Sheet, priceRole: Role, label: string, decide: Decide): DecimalMark | null {
  const proof: Partial<Record<DecimalMark, Sighting>> = {};
  const unclear: Partial<Record<'odometer' | 'price' | 'total', Sighting>> = {};
  for (const role of NUMBER_ROLES) {
    const index = columns[role]?.index;
    for (const { number, cells } of index === undefined ? [] : rows) {
      const text = splitNumber(cells[index!] ?? '')?.digits ?? '';
      const mark = /[.,]/.exec(text)?.[0] as DecimalMark | undefined;
      if (!mark)
        continue;
      const [dot, comma] = [FORMS['.'].test(text), FORMS[','].test(text)];
      // No tank takes a thousand litres, so there a lone mark is the decimal one.
      if (dot && comma && role !== 'litres')
        unclear[role === 'odometerKm' ? 'odometer' : (role === priceRole ? 'price' : 'total')] ??= { row: number, text };
      else if (dot || comma)
        proof[dot && comma ? mark : (dot ? '.' : ',')] ??= { row: number, text };
    }
  }

  const ownExport = header.includes('odometerKm') && header.includes('carId') && delimiter === ',';
  // Readings that all look like 10.500 are thousands: nobody logs a whole history within 1,000 km, to the metre.
  if (unclear.odometer && !ownExport && rows.every(({ cells }) => readsBothWays(splitNumber(cells[columns.odometerKm!.index] ?? '')?.digits ?? '')))
    proof[unclear.odometer.text.includes('.') ? ',' : '.'] ??= unclear.odometer;

  const [first, second] = Object.values(proof).sort((a, b) => a.row - b.row);
  if (first && second)
    throw rowError(label, second.row, t('plainCsv.mixedMarks', { value: second.text, other: first.text, row: first.row }));
  if (first)
    return proof['.'] ? '.' : ',';
  if (unclear.odometer && !ownExport)
    return unclear.odometer.text.includes('.') ? ',' : '.';
  const money = unclear.total ?? unclear.price;
  if (!money || ownExport || (delimiter === ',' && money.text.includes('.')))
    return '.';
  const { row, text } = money;
  // Prices have three decimals in most places, and the forms read them so too. A total gives no such lead.
  const likely = unclear.total ? undefined : /[.,]/.exec(text)![0] as DecimalMark;
  return decide(`mark ${name}`, rowError(label, row, t('plainCsv.whichMark', { value: text })).message, (['.', ','] as const).map(mark => ({ value: mark, label: String(readDigits(text, mark)) })), likely);
}
