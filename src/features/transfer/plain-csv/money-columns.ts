import type { Columns } from './column-choice';
import type { Heading, Role } from './columns';
import type { Sheet } from './find-sheet';
import type { Decide } from './questions';
import type { Amount } from '@/features/fill-ups/amounts';
import { t } from '@/lib/i18n';
import { roughNumber, splitNumber } from './number-cells';

/** No litre costs this many pounds. */
const PENCE_FROM = 50;

/** Whether the first row with all three amounts adds up only with its price in cents. */
function addsUpInCents({ columns: { litres, unitPrice, price, totalCost }, rows }: Sheet): boolean {
  const wanted = [litres, unitPrice ?? price, totalCost].filter(column => column !== undefined);
  const row = wanted.length === 3 ? rows.find(({ cells }) => wanted.every(({ index }) => /[1-9]/.test(cells[index] ?? ''))) : undefined;
  const [volume = 0, each = 0, total = 0] = wanted.map(column => roughNumber(row?.cells[column.index], column === totalCost ? 'grouped' : 'decimal'));
  return Math.abs(volume * each / total - 100) < 1;
}

/** Settles the names that mean two things: "Amount" is money or fuel, and a price may be in pence. */
export function settleNames(sheet: Sheet, decide: Decide): Columns {
  const { name, header, columns, rows } = sheet;
  const firstCell = (column?: Heading): string => (column && rows[0]?.cells[column.index]) ?? '';
  const isBare = (column: Heading | undefined, word: string): column is Heading =>
    column !== undefined && header[column.index]!.toLowerCase() === word && !column.currency && !column.cents && !splitNumber(firstCell(column))?.units?.currency;
  const promptFor = ({ index }: Heading): string => t('plainCsv.whichPrice', { column: header[index] });
  const { totalCost, unitPrice } = columns;
  const price = roughNumber(firstCell(unitPrice ?? columns.price), 'decimal');
  const settled = { ...columns };

  if (addsUpInCents(sheet))
    settled[unitPrice ? 'unitPrice' : 'price'] = { ...unitPrice ?? columns.price!, cents: true };
  else if (isBare(unitPrice, 'ppl') && price >= PENCE_FROM)
    settled.unitPrice = { ...unitPrice, cents: decide(`ppl ${name}`, promptFor(unitPrice), [{ value: 'pence', label: t('plainCsv.pence') }, { value: 'price', label: t('fillUps.unitPrice') }], 'pence') === 'pence' };
  if (!columns.litres && isBare(totalCost, 'amount')) {
    const buysAUnit = roughNumber(firstCell(totalCost)) >= price || (settled.unitPrice ?? columns.price)?.cents;
    if (decide(`amount ${name}`, promptFor(totalCost), [{ value: 'money', label: t('fillUps.total') }, { value: 'fuel', label: t('plainCsv.quantity') }], buysAUnit ? 'money' : undefined) !== 'money')
      return { ...settled, litres: totalCost, totalCost: undefined };
  }
  return settled;
}

/** A bare "price" is whichever of unit price and total has no column of its own. */
export function moneyRoles({ name, header, columns }: Sheet, decide: Decide): Record<'unitPrice' | 'totalCost', Role> {
  let meaning: Amount | null = columns.unitPrice ? 'totalCost' : 'unitPrice';
  if (columns.price && !columns.unitPrice && !columns.totalCost)
    meaning = decide(`price ${name}`, t('plainCsv.whichPrice', { column: header[columns.price.index] }), [{ value: 'unitPrice', label: t('fillUps.unitPrice') }, { value: 'totalCost', label: t('fillUps.total') }], 'unitPrice');
  return { unitPrice: 'unitPrice', totalCost: 'totalCost', ...columns.price && meaning && { [meaning]: 'price' } };
}
