import type { Heading, Role } from './columns';
import { t } from '@/lib/i18n';
import { isBlank, readAllRows, readRows } from '../csv/read-csv';
import { unguardText } from '../csv/text-cells';
import { rowError } from '../row-errors';
import { readHeadings, unitsBeside } from './columns';

const DELIMITERS = [',', ';', '\t', '|', '，'];
/** How far down a header is looked for. */
const HEAD = { rows: 100, characters: 2 ** 16 };
/** A cell that is empty, or part of a line drawn across the table. */
const RULE = /^[\s\-–—=_]*$/;
const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|average|avg)\b|^(?:合计|总计|小计|平均)/i;

export type SheetRow = { number: number; cells: string[] };

/** The table of fill-ups in one file. */
export type Sheet = {
  name: string;
  delimiter: string;
  header: string[];
  columns: Partial<Record<Role, Heading>>;
  rows: SheetRow[];
  /** The numbers of rows left out as totals or remarks. */
  skippedRows: number[];
  /** The number of the row from which the file holds other tables. */
  otherTablesAt: number | null;
};

function columnsIn(headings: readonly Heading[]): Sheet['columns'] {
  const columns: Sheet['columns'] = {};
  for (const heading of headings)
    columns[heading.role] ??= heading;
  if (columns.unitPrice && columns.totalCost)
    delete columns.price;
  return columns.date ? columns : { ...columns, date: columns.time, time: undefined };
}

function missingFrom(columns: Sheet['columns']): string[] {
  const amounts = [columns.litres, columns.unitPrice, columns.totalCost, columns.price].filter(Boolean).length;
  return [!columns.date && t('plainCsv.needs.date'), !columns.odometerKm && t('plainCsv.needs.odometer'), amounts < 2 && t('plainCsv.needs.amounts')].filter(need => need !== false);
}

/** A row of totals or a line of prose, under or between the fill-ups. */
function isRemark(cells: readonly string[], { date, odometerKm }: Sheet['columns']): boolean {
  const [day = '', reading = ''] = [cells[date!.index]?.trim(), cells[odometerKm!.index]?.trim()];
  if (/^\d/.test(day) || (day !== '' && /\d/.test(reading) && !SUMMARY.test(day)))
    return false;
  const filled = cells.map(cell => cell.trim()).filter(Boolean);
  return (filled.length === 1 && /^(?:#|\D{10}|\D+$)/.test(filled[0]!)) || (filled.some(cell => SUMMARY.test(cell)) && !/\d/.test(day));
}

/** A second header row such as `,km,L,EUR`. */
function isUnitsRow(cells: readonly string[]): boolean {
  return !cells.some(cell => /\d/.test(cell)) && cells.some(cell => cell.trim() !== '' && unitsBeside(cell.replace(/[()[\]]/g, '')));
}

/** Where the fill-ups end in a file of several tables, as Fuelio and Drivvo write: at a `##` title over another header. */
function endOfTable(lines: readonly string[][], headerAt: number): number {
  const isOtherHeader = (cells: readonly string[] = []): boolean => cells.length > 1 && !isBlank(cells) && !cells.some(cell => /^\d/.test(cell)) && cells.join() !== lines[headerAt]!.join();
  const end = lines.findIndex((cells, index) => index > headerAt && cells[0]?.startsWith('##') && isOtherHeader(lines[index + 1]));
  return end < 0 ? lines.length : end;
}

/** A repeated column is harmless if it holds nothing, as Drivvo's for a second and third fuel do. */
function refuseTwins({ name, header, columns, rows }: Sheet, headings: readonly Heading[], headerAt: number): void {
  const twin = headings.find(({ role, index }) => columns[role] && columns[role].index !== index
    && header[columns[role].index]!.toLowerCase() === header[index]!.toLowerCase()
    && rows.some(({ cells }) => /[^\s0.,]/.test(cells[index] ?? '')));
  if (twin)
    throw rowError(name, headerAt + 1, t('plainCsv.twinColumns', { column: header[twin.index] }));
}

function readSheet(name: string, text: string, delimiter: string, headerAt: number): Sheet {
  const spaced = readRows(text.slice(0, HEAD.characters), delimiter, headerAt + 1).rows[headerAt]!.slice(1).some(cell => cell.startsWith(' '));
  // After `a, ` a quote would not count as opening a cell.
  const { rows: lines, brokenAt } = readAllRows(spaced ? text.replace(new RegExp(`([${delimiter}]|^) +"`, 'gm'), '$1"') : text, delimiter, headerAt, name);
  const end = endOfTable(lines, headerAt);
  if (brokenAt !== undefined && brokenAt < end)
    throw rowError(name, brokenAt + 1, t('transfer.brokenQuote'));

  const header = lines[headerAt]!.map(cell => cell.trim());
  const units = isUnitsRow(lines[headerAt + 1] ?? []) ? lines[headerAt + 1]! : null;
  const headings = readHeadings(header.map((cell, index) => (units?.[index] ? `${cell} (${units[index]})` : cell)));
  if (missingFrom(columnsIn(headings)).length > 0)
    throw rowError(name, headerAt + 2, t('plainCsv.oddUnits'));
  const columns = columnsIn(headings);

  const sheet: Sheet = { name, delimiter, header, columns, rows: [], skippedRows: [], otherTablesAt: end < lines.length ? end + 1 : null };
  const dateAt = columns.date!.index;
  for (let index = headerAt + (units ? 2 : 1); index < end; index++) {
    const cells = lines[index]!;
    if (cells.every(cell => RULE.test(cell)) || cells[dateAt]?.trim() === header[dateAt])
      continue;
    if (isRemark(cells, columns))
      sheet.skippedRows.push(index + 1);
    else
      sheet.rows.push({ number: index + 1, cells });
  }
  refuseTwins(sheet, headings, headerAt);
  return sheet;
}

/** Finds the separator and the header by trying each. If there is none, returns a message that says what is missing. */
export function findSheet(name: string, fileText: string): Sheet | string {
  // Drivvo closes the quotes of two column names too early.
  const text = fileText.replace(/\r\n?/g, '\n').replace(/("Filled tank completely)" (\d)/g, '$1 $2"');
  let missing = missingFrom({});
  for (const delimiter of DELIMITERS) {
    for (const [index, cells] of readRows(text.slice(0, HEAD.characters), delimiter, HEAD.rows).rows.entries()) {
      const needs = missingFrom(columnsIn(readHeadings(cells)));
      if (needs.length === 0) {
        const sheet = readSheet(name, text, delimiter, index);
        return sheet.rows.length > 0 ? sheet : t('plainCsv.noRows', { file: name });
      }
      missing = needs.length < missing.length ? needs : missing;
    }
  }
  return t('plainCsv.noHeader', { file: name, missing: missing.join(t('plainCsv.listSeparator')) });
}

/** Ids and names, if this is the cars file of our own export. */
export function findCarNames(text: string): [string, string][] {
  const delimiter = /^"?id"?([,;])"?name\b/.exec(text)?.[1];
  return delimiter ? readRows(text, delimiter, HEAD.rows).rows.slice(1).map(([id = '', name = '']) => [id, unguardText(name)]) : [];
}
