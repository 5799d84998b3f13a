import Big from 'big.js';
import { guardText } from './text-cells';

function cellOf(value: unknown): string {
  if (typeof value === 'string') {
    const text = guardText(value);
    // Semicolons and tabs are quoted too, for spreadsheets that split on those.
    return /[",;\t\r\n]|^\s|\s$/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
  }
  const text = String(value ?? '');
  return typeof value === 'number' && text.includes('e') ? new Big(value).toFixed() : text;
}

/** UTF-8 with a byte order mark, which is what makes Excel show Chinese. Numbers keep every digit. */
export function writeCsv(columns: readonly string[], rows: readonly Record<string, unknown>[]): Uint8Array {
  const lines = [columns.join(','), ...rows.map(row => columns.map(name => cellOf(row[name])).join(','))];
  return new TextEncoder().encode(`\uFEFF${lines.join('\r\n')}\r\n`);
}
