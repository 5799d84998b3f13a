import Papa from 'papaparse';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { checkLimit, LIMITS } from '../limits';

export function decodeText(bytes: Uint8Array, file: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  }
  catch {
    throw new UserError(t('transfer.notUtf8', { file }));
  }
}

/** `brokenAt` is the index of the first row with a quote out of place. Rows from there on cannot be trusted. */
export type Rows = { rows: string[][]; brokenAt: number | undefined };

/** At most `most` rows. Lines end as the first one does: left to guess, papaparse is a hundred times slower on Hermes. */
export function readRows(text: string, delimiter: string, most: number): Rows {
  const newline = (/\r\n|\n|\r/.exec(text)?.[0] ?? '\n') as '\n';
  // Its fast mode would split the whole text before heeding `preview`.
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline, preview: most, fastMode: false });
  return { rows: data, brokenAt: errors[0]?.row };
}

export function isBlank(cells: readonly string[]): boolean {
  return cells.every(cell => cell.trim() === '');
}

/** A spreadsheet may pad a file with a million rows of bare separators. */
function withoutBlankEnd(text: string, delimiter: string): string {
  const padding = `${delimiter}\r\n `;
  let end = text.length;
  while (end > 0 && padding.includes(text[end - 1]!))
    end--;
  const lineEnd = text.slice(end).search(/[\r\n]/);
  return lineEnd < 0 ? text : text.slice(0, end + lineEnd);
}

/** Every row of a file whose header has the index `headerAt`, within the limit. */
export function readAllRows(text: string, delimiter: string, headerAt: number, file: string): Rows {
  const read = readRows(withoutBlankEnd(text, delimiter), delimiter, headerAt + LIMITS.rows + 2);
  checkLimit('rows', read.rows.length - headerAt - 1, file);
  return read;
}
