import type { Progress } from '../progress';
import type { ZipEntry } from '../zip/read-zip';
import type { Column, Draft, Row, Table } from '@/lib/records/tables';
import { t } from '@/lib/i18n';
import { parseRow } from '@/lib/records/tables';
import { decodeText, isBlank, readAllRows } from '../csv/read-csv';
import { unguardText } from '../csv/text-cells';
import { mapInSteps } from '../progress';
import { inRow, rowError } from '../row-errors';
import { readEntry } from '../zip/read-entry';
import { damaged } from '../zip/read-zip';
import { csvColumns, nameOf } from './tables';

const DECIMAL = /^\d+(?:\.\d+)?(?:e[-+]?\d+)?$/i;
const BOOLEANS = new Map([['true', true], ['false', false], ['1', true], ['0', false]]);

/** A cell that is not of its kind stays text, for the schema to refuse. */
function valueOf(cell: string, kind: Column['kind']): unknown {
  if (cell === '')
    return null;
  if (kind === 'number')
    return DECIMAL.test(cell) ? Number(cell) : cell;
  return kind === 'boolean' ? BOOLEANS.get(cell.toLowerCase()) ?? cell : unguardText(cell);
}

/**
 * Reads one CSV of a backup, and notes each row's number in `rowNumbers`. A damaged one is read
 * all the same, to name its first bad row; the checksum is blamed only if every row reads.
 */
export async function readTable<T extends Table>(table: T, entry: ZipEntry, expected: number | undefined, rowNumbers: Map<object, number>, progress?: Progress): Promise<Row<T>[]> {
  const file = nameOf(table);
  const { bytes, intact } = await readEntry(entry, 'csvBytes');
  const text = intact ? decodeText(bytes, entry.path) : new TextDecoder().decode(bytes);
  const { rows: lines, brokenAt } = readAllRows(text, /[,;]/.exec(text)?.[0] ?? ',', 0, entry.path);
  const header = lines[0] ?? [];

  const columns = csvColumns(table).map(column => ({ ...column, index: header.indexOf(column.name) }));
  const absent = columns.find(column => column.required && column.index < 0);
  if (absent)
    throw rowError(file, 1, t('transfer.missingColumn', { column: absent.name }));
  const present = columns.filter(column => column.index >= 0);

  const rows: Row<T>[] = [];
  const ids = new Set<string>();
  await mapInSteps(lines, (cells, index) => {
    if (index === 0 || isBlank(cells))
      return;
    if (index === brokenAt || cells.length !== header.length)
      throw rowError(file, index + 1, t(index === brokenAt ? 'transfer.brokenQuote' : 'transfer.wrongWidth'));
    const draft: Record<string, unknown> = {};
    for (const column of present)
      draft[column.name] = valueOf(cells[column.index]!, column.kind);
    const row = inRow(file, index + 1, () => parseRow(table, draft as Draft<T>));
    if (ids.size === ids.add(row.id).size)
      throw rowError(file, index + 1, t('transfer.repeatedId'));
    rowNumbers.set(row, index + 1);
    rows.push(row);
  }, progress);

  if (expected !== undefined && rows.length !== expected)
    throw rowError(file, Math.min(rows.length, expected) + 2, t('transfer.wrongCount', { found: rows.length, expected }));
  if (!intact)
    throw damaged(entry.path);
  return rows;
}
