import type { Heading, Role } from './columns';
import type { SheetRow } from './table-rows';
import { t } from '@/lib/i18n';
import { isAmountPaid } from './columns';
import { holdsFullMarks } from './flag-cells';
import { roughNumber } from './number-cells';

export type Columns = Partial<Record<Role, Heading>>;

/** How many rows, and how many columns with a claim to one role, are compared. */
const SAMPLE = { rows: 200, rivals: 4 };
const OCTANE = /^(?:8[5-9]|9\d|100)[#号]?$/;

/** By their names alone. */
export function columnsIn(headings: readonly Heading[]): Columns {
  const columns: Columns = {};
  for (const heading of headings)
    columns[heading.role] ??= heading;
  if (columns.unitPrice && columns.totalCost)
    delete columns.price;
  return columns.date ? columns : { ...columns, date: columns.time, time: undefined };
}

export function missingFrom(columns: Columns): string[] {
  const amounts = [columns.litres, columns.unitPrice, columns.totalCost, columns.price].filter(Boolean).length;
  return [!columns.date && t('plainCsv.needs.date'), !columns.odometerKm && t('plainCsv.needs.odometer'), amounts < 2 && t('plainCsv.needs.amounts')].filter(need => need !== false);
}

function numberPairs(rows: readonly SheetRow[], a: Heading, b: Heading): [number, number][] {
  return rows.map(({ cells }): [number, number] => [roughNumber(cells[a.index]), roughNumber(cells[b.index])]).filter(([first, second]) => first > 0 && second >= 0);
}

function isRunningSum(rows: readonly SheetRow[], sums: Heading, parts: Heading): boolean {
  const pairs = numberPairs(rows, sums, parts).sort(([a], [b]) => a - b);
  const steps = pairs.slice(1).map(([sum, part], index) => part > 0 && Math.abs(sum - part - pairs[index]![0]) < 0.02);
  const fitting = steps.filter(Boolean).length;
  // Round amounts can fit once or twice by chance, unless the sum also starts from nothing.
  return fitting * 2 > steps.length && (fitting > 2 || sums.role === 'odometerKm' || pairs[0]![0] === pairs[0]![1]);
}

/** Whether a column holds something other than its name suggests: a grade of fuel, a trip, a running total, a means of payment. */
function isMisnamed(heading: Heading, name: string, rivals: readonly Heading[], rows: readonly SheetRow[]): boolean {
  const texts = rows.map(({ cells }) => cells[heading.index]?.trim() ?? '').filter(Boolean);
  const holdsOnly = (test: (text: string) => boolean): boolean => texts.length > 0 && texts.every(test);
  if (/^(?:fuel|filled)\W*$/i.test(name) && heading.role === 'litres')
    return holdsOnly(text => OCTANE.test(text) || Number.isNaN(roughNumber(text)));
  return rivals.some(rival => holdsOnly(text => !/\d/.test(text)) || (heading.role === 'odometerKm' ? isRunningSum(rows, rival, heading) : isRunningSum(rows, heading, rival)));
}

/** By their names, and by what they hold where a name leaves doubt. */
export function chooseColumns(header: readonly string[], headings: readonly Heading[], allRows: readonly SheetRow[]): Columns {
  const rows = allRows.slice(0, SAMPLE.rows);
  const misnamed = (['odometerKm', 'litres', 'totalCost'] as const).flatMap((role) => {
    const claims = headings.filter(heading => heading.role === role).slice(0, SAMPLE.rivals);
    return claims.filter(claim => isMisnamed(claim, header[claim.index]!, claims.filter(other => other !== claim), rows));
  });
  const sound = headings.filter(heading => !misnamed.includes(heading));
  const columns = columnsIn(sound);

  const [odometer, trip] = [columns.odometerKm, misnamed.find(({ role }) => role === 'odometerKm')];
  if (odometer && trip && isRunningSum(rows, odometer, trip))
    columns.odometerKm = { ...odometer, distance: odometer.distance ?? trip.distance };

  const [paid, listed] = sound.filter(({ role }) => role === 'totalCost');
  // 金额 is what the pump showed. A "Total" above what was paid may take in anything, unless a discount stands beside it.
  const isPumpTotal = listed && (/^(?:加油|应付)?金[额額]/.test(header[listed.index]!) || header.some(name => /^discount|优惠|折扣/i.test(name)));
  if (paid && isPumpTotal && isAmountPaid(paid) && numberPairs(rows, listed, paid).every(([before, after]) => before >= after))
    columns.totalBeforeDiscount ??= listed;

  const index = columns.isFull ?? columns.partial ?? columns.fillCode ? -1 : header.findIndex((name, at) => holdsFullMarks(name, rows.map(({ cells }) => cells[at])));
  return index < 0 ? columns : { ...columns, isFull: { role: 'isFull', index, rank: 0, cents: false, currency: false } };
}
