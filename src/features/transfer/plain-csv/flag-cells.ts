import type { Role } from './columns';
import type { Sheet } from './find-sheet';
import type { Decide } from './questions';
import { t } from '@/lib/i18n';
import { badCell } from '../row-errors';

const TICK = /^[x✓✔√☑✅*]$/;
const YES = /^(?:true|t|yes|[y是对有真]|1(?:[.,]0+)?|on|是的)$/;
const NO = /^(?:false|f|no|[n否不无假✗✘×❌☐\-]|0(?:[.,]0+)?|off|不是|没有)$/;
const FULL = /^(?:full|full tank|加满|已加满|满)$/;
const PARTIAL = /^(?:partial|part|not full|未加满|未满|没加满|部分)$/;
const MISSED = /^(?:missed|漏记)$/;

/** Words that answer a column's question in its own terms. Spritmonitor's codes are 1 full, 2 partial and 3 first, which is full too. */
const OWN_WORDS = { isFull: [FULL, PARTIAL], fillCode: [/^3$/, /^2$/], partial: [PARTIAL, FULL], missedPrevious: [MISSED, NO] } as const;

type FlagRole = Role & keyof typeof OWN_WORDS;
type FlagReader = (cells: readonly string[]) => boolean | undefined;

function wordOf(cell = ''): string {
  return cell.normalize('NFKC').replace(/\uFE0F/g, '').trim().toLowerCase();
}

/** Null while it is open what a blank means. */
function flagReader({ name, header, columns, rows }: Sheet, role: FlagRole, decide: Decide): FlagReader | null {
  const index = columns[role]?.index;
  if (index === undefined)
    return () => undefined;
  const words = new Map(Array.from(new Set(rows.map(row => row.cells[index])), cell => [cell, wordOf(cell)]));
  const used = [...words.values()];
  const [yes, no] = OWN_WORDS[role];
  const isNo = (word: string): boolean => NO.test(word) || no.test(word);
  const hasTicks = used.some(word => TICK.test(word));
  // Beside a real tick an x is a cross.
  const xIsCross = used.some(word => word !== 'x' && TICK.test(word));

  // In a column of ticks a blank means no. In a full column that only ever says yes, it may mean either.
  let blank = hasTicks && !used.some(isNo) ? false : undefined;
  if (role === 'isFull' && !hasTicks && used.includes('') && used.some(Boolean) && !used.some(isNo)) {
    const answer = decide(`blank ${name}`, t('plainCsv.whichBlank', { column: header[index] }), [{ value: 'no', label: t('fillUps.fixPartial') }, { value: 'yes', label: t('fillUps.full') }]);
    if (answer === null)
      return null;
    blank = answer === 'yes';
  }

  return (cells) => {
    const word = words.get(cells[index])!;
    if (word === '')
      return blank;
    if (isNo(word) || (word === 'x' && xIsCross))
      return false;
    if (YES.test(word) || yes.test(word) || TICK.test(word))
      return true;
    throw badCell(role === 'missedPrevious' ? role : 'isFull');
  };
}

/** A row is full and follows no missed fill-up unless it says otherwise. Null while a question is open. */
export function flagsReader(sheet: Sheet, decide: Decide): ((cells: readonly string[]) => { isFull: boolean; missedPrevious: boolean }) | null {
  const [full, partial, missed] = ([sheet.columns.isFull ? 'isFull' : 'fillCode', 'partial', 'missedPrevious'] as const).map(role => flagReader(sheet, role, decide));
  return full && partial && missed ? cells => ({ isFull: (full(cells) ?? true) && !partial(cells), missedPrevious: missed(cells) ?? false }) : null;
}
