import type { Columns } from './column-choice';
import { sumBy } from 'es-toolkit/math/sumBy';
import { t } from '@/lib/i18n';
import { isBlank } from '../csv/read-csv';
import { rowError } from '../row-errors';
import { columnsIn, missingFrom } from './column-choice';
import { readHeadings } from './columns';
import { readDateCell } from './date-cells';
import { roughNumber } from './number-cells';

/** A cell that is empty, or part of a line drawn across the table. */
const RULE = /^[\s\-–—=_]*$/;
const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|average|avg)\b|^(?:合计|总计|小计|平均)/i;
const PROSE = /^(?:#|\D{10}|\D+$)/;
/** `2025`, `January 2025`, `2025年1月`. */
const PERIOD = /^\D{0,12}(?:\d\d?\D{1,2})?(?:19|20)\d\d(?:\D\d\d?)?\D{0,12}$/;

export type SheetRow = { number: number; cells: string[] };

export type TableRows = {
  rows: SheetRow[];
  /** The numbers of rows left out as totals or remarks. */
  skippedRows: number[];
  /** The numbers of the rows at which other tables start. */
  otherTablesAt: number[];
};

/** Indexes into a file's lines: of the header, and of the first row and the end of what lies under it. */
type Extent = { headerAt: number; start: number; end: number };

/** Where the fill-ups end in a file of several tables, as Fuelio and Drivvo write: at a `##` title over another header. */
export function endOfTable(lines: readonly string[][], headerAt: number): number {
  const isOtherHeader = (cells: readonly string[] = []): boolean => cells.length > 1 && !isBlank(cells) && !cells.some(cell => /^\d/.test(cell)) && cells.join() !== lines[headerAt]!.join();
  const end = lines.findIndex((cells, index) => index > headerAt && cells[0]?.startsWith('##') && isOtherHeader(lines[index + 1]));
  return end < 0 ? lines.length : end;
}

/** A title, a line of prose, a row of labelled totals, or one whose formulas have nothing to work on. */
function isRemark(cells: readonly string[], { date, odometerKm, litres, totalCost, price }: Columns): boolean {
  const [day = '', reading = ''] = [cells[date!.index]?.trim(), cells[odometerKm!.index]?.trim()];
  if (day !== '' && /\d/.test(reading) && !SUMMARY.test(day))
    return false;
  const filled = cells.map(cell => cell.trim()).filter(Boolean);
  if (filled.length === 1 && (PROSE.test(filled[0]!) || (PERIOD.test(filled[0]!) && !readDateCell(filled[0]!))))
    return true;
  const holdsNothing = cells.length > 1 && day === '' && [odometerKm, litres, totalCost, price].every(column => !column || !/[1-9]/.test(cells[column.index]?.normalize('NFKC') ?? ''));
  return holdsNothing || (!/\d/.test(day) && filled.some(cell => SUMMARY.test(cell)));
}

/** Whether the last row has no date or reading, and holds the sum of the others. */
function endsInSum(rows: readonly SheetRow[], { date, odometerKm, litres, totalCost }: Columns): boolean {
  const last = rows.at(-1)?.cells;
  return rows.length > 2 && isBlank([date!, odometerKm!].map(({ index }) => last![index] ?? '')) && [litres, totalCost].some(column =>
    column && roughNumber(last![column.index]) > 0 && Math.abs(sumBy(rows, ({ cells }) => roughNumber(cells[column.index])) - 2 * roughNumber(last![column.index])) < 1);
}

/** The columns that a row names, if it is a header. */
function headedBy(cells: readonly string[]): Columns | null {
  const columns = cells.some(cell => /^\s*\d/.test(cell)) || cells.filter(cell => cell.trim()).length < 2 ? null : columnsIn(readHeadings(cells));
  return columns?.date ? columns : null;
}

/** Tells the fill-ups under a header from what stands between them. Another table lasts until that header comes again. */
export function sortOutRows(name: string, lines: readonly string[][], { headerAt, start, end }: Extent, columns: Columns): TableRows {
  const table: TableRows = { rows: [], skippedRows: [], otherTablesAt: [] };
  const ownHeader = columnsIn(readHeadings(lines[headerAt]!));
  let inOwnTable = true;
  for (let number = start + 1; number <= end; number++) {
    const cells = lines[number - 1]!;
    const header = headedBy(cells);
    if (header) {
      inOwnTable = missingFrom(header).length === 0;
      if (inOwnTable && JSON.stringify({ ...ownHeader, ...header }) !== JSON.stringify(ownHeader))
        throw rowError(name, number, t('plainCsv.secondHeader'));
      if (!inOwnTable)
        table.otherTablesAt.push(number);
    }
    else if (inOwnTable && !cells.every(cell => RULE.test(cell))) {
      if (isRemark(cells, columns))
        table.skippedRows.push(number);
      else
        table.rows.push({ number, cells });
    }
  }
  if (endsInSum(table.rows, columns))
    table.skippedRows.push(table.rows.pop()!.number);
  if (end < lines.length)
    table.otherTablesAt.push(end + 1);
  return table;
}
