import type { Columns } from './column-choice';
import type { Heading } from './columns';
import type { SheetRow, TableRows } from './table-rows';
import { t } from '@/lib/i18n';
import { readAllRows, readRows } from '../csv/read-csv';
import { unguardText } from '../csv/text-cells';
import { rowError } from '../row-errors';
import { chooseColumns, columnsIn, missingFrom } from './column-choice';
import { readHeadings, unitsBeside } from './columns';
import { endOfTable, sortOutRows } from './table-rows';

const DELIMITERS = [',', ';', '\t', '|', '，'];
/** How far down a header is looked for. */
const HEAD = { rows: 100, characters: 2 ** 16 };

/** The table of fill-ups in one file. */
export type Sheet = TableRows & { name: string; delimiter: string; header: string[]; columns: Columns };

/** A second header row such as `,km,L,EUR`. */
function isUnitsRow(cells: readonly string[]): boolean {
  return !cells.some(cell => /\d/.test(cell)) && cells.some(cell => cell.trim() !== '' && unitsBeside(cell.replace(/[()[\]]/g, '')));
}

/** A repeated column is harmless if it holds nothing, as Drivvo's for a second and third fuel do. */
function refuseTwins({ name, header, columns, rows }: Sheet, headings: readonly Heading[], headerAt: number): void {
  const twins = new Set(headings.filter(({ role, index }) => columns[role] && columns[role].index !== index && header[columns[role].index]!.toLowerCase() === header[index]!.toLowerCase()).map(({ index }) => index));
  const filledTwinIn = ({ cells }: SheetRow): number => cells.findIndex((cell, index) => twins.has(index) && /[^\s0.,]/.test(cell));
  const row = twins.size > 0 && rows.find(other => filledTwinIn(other) >= 0);
  if (row)
    throw rowError(name, headerAt + 1, t('plainCsv.twinColumns', { column: header[filledTwinIn(row)] }));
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

  const table = sortOutRows(name, lines, { headerAt, start: headerAt + (units ? 2 : 1), end }, columnsIn(headings));
  const sheet: Sheet = { name, delimiter, header, columns: chooseColumns(header, headings, table.rows), ...table };
  const unfit = headings.find(({ role }) => role !== 'time' && role !== 'price' && !sheet.columns[role]);
  if (unfit && missingFrom(sheet.columns).length > 0)
    throw rowError(name, headerAt + 1, t('plainCsv.misnamed', { column: header[unfit.index] }));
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
