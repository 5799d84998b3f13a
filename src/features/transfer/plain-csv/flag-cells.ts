import type { Role } from './columns';
import type { Sheet } from './find-sheet';
import { badCell } from '../row-errors';

const TICK = /^[x✓✔√☑✅*]$/;
const YES = /^(?:true|t|yes|[y是对有真]|1(?:[.,]0+)?|on|是的)$/;
const NO = /^(?:false|f|no|[n否不无假✗✘×❌☐\-]|0(?:[.,]0+)?|off|不是|没有)$/;
const FULL = /^(?:full|full tank|加满|已加满|满)$/;
const PARTIAL = /^(?:partial|part|not full|未加满|未满|没加满|部分)$/;
const MISSED = /^(?:missed|漏记)$/;

/** Words that answer a column's question in its own terms. */
const OWN_WORDS = { isFull: [FULL, PARTIAL], partial: [PARTIAL, FULL], missedPrevious: [MISSED, NO] } as const;

function flagReader({ columns, rows }: Sheet, role: Role & keyof typeof OWN_WORDS): (cells: readonly string[]) => boolean | undefined {
  const index = columns[role]?.index;
  if (index === undefined)
    return () => undefined;
  const wordOf = (cell = ''): string => cell.normalize('NFKC').replace(/\uFE0F/g, '').trim().toLowerCase();
  const words = new Map(Array.from(new Set(rows.map(row => row.cells[index])), cell => [cell, wordOf(cell)]));
  const used = [...words.values()];
  const [yes, no] = OWN_WORDS[role];
  // In a column of ticks a blank means no, and beside a real tick an x is a cross.
  const blank = used.some(word => TICK.test(word)) && !used.some(word => NO.test(word)) ? false : undefined;
  const xIsCross = used.some(word => word !== 'x' && TICK.test(word));
  return (cells) => {
    const word = words.get(cells[index])!;
    if (word === '')
      return blank;
    if (NO.test(word) || no.test(word) || (word === 'x' && xIsCross))
      return false;
    if (YES.test(word) || yes.test(word) || TICK.test(word))
      return true;
    throw badCell(role === 'partial' ? 'isFull' : role);
  };
}

/** A row is full and follows no missed fill-up unless it says otherwise. */
export function flagsReader(sheet: Sheet): (cells: readonly string[]) => { isFull: boolean; missedPrevious: boolean } {
  const [full, partial, missed] = [flagReader(sheet, 'isFull'), flagReader(sheet, 'partial'), flagReader(sheet, 'missedPrevious')];
  return cells => ({ isFull: (full(cells) ?? true) && !partial(cells), missedPrevious: missed(cells) ?? false });
}
