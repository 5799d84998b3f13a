import type { Role } from './columns';
import type { Sheet } from './find-sheet';
import type { Decide } from './questions';
import { t } from '@/lib/i18n';
import { badCell } from '../row-errors';

const TICK = /^[x✓✔√☑✅*]$/;
const YES = /^(?:true|t|yes|[y是对有真]|1(?:[.,]0+)?|on|是的)$/;
const NO = /^(?:false|f|no|[n否不无假✗✘×❌☐\-]|0(?:[.,]0+)?|off|不是|没有)$/;
const FULL = /^(?:full|full tank|(?:已?加)?[满滿])$/;
const PARTIAL = /^(?:partial|part|not full|[未没沒]加?[满滿]|部分)$/;
const MISSED = /^(?:missed|漏[记記])$/;

/** Names that say nothing for certain until their column is seen to hold marks. */
const VAGUE = { kind: /^(?:tank|fill|fill.?up|type|(?:加油)?类型|油箱)$/, yesOrNo: /^filled\W*$/ };

/** Words that answer a column's question in its own terms. Spritmonitor's codes are 1 full, 2 partial and 3 first, which is full too. */
const OWN_WORDS = { isFull: [FULL, PARTIAL], fillCode: [/^3$/, /^2$/], partial: [PARTIAL, FULL], missedPrevious: [MISSED, NO] } as const;

type FlagRole = Role & keyof typeof OWN_WORDS;
type FlagReader = (cells: readonly string[]) => boolean | undefined;

function wordOf(cell = ''): string {
  return cell.normalize('NFKC').replace(/\uFE0F/g, '').trim().toLowerCase();
}

/** Whether a column with a vague name says how full the tank was. */
export function holdsFullMarks(name: string, cells: readonly (string | undefined)[]): boolean {
  const holdsOnly = (...kinds: RegExp[]): boolean => cells.some(cell => wordOf(cell)) && cells.map(wordOf).every(word => word === '' || kinds.some(kind => kind.test(word)));
  return (VAGUE.kind.test(wordOf(name)) && holdsOnly(FULL, PARTIAL)) || (VAGUE.yesOrNo.test(wordOf(name)) && holdsOnly(YES, NO, TICK, FULL, PARTIAL));
}

/** Null while it is open what a blank or a letter means. */
function flagReader({ name, header, columns, rows }: Sheet, role: FlagRole, decide: Decide): FlagReader | null {
  const index = columns[role]?.index;
  if (index === undefined)
    return () => undefined;
  const words = new Map(Array.from(new Set(rows.map(row => row.cells[index])), cell => [cell, wordOf(cell)]));
  const [yes, no] = OWN_WORDS[role];
  const has = (pattern: RegExp): boolean => [...words.values()].some(word => pattern.test(word));
  const reword = (letter: string, meaning: string): void => words.forEach((word, cell) => word === letter && words.set(cell, meaning));
  const askAbout = (id: string, prompt: string): string | null => decide(`${id} ${name}`, prompt, [{ value: 'no', label: t('fillUps.fixPartial') }, { value: 'yes', label: t('fillUps.full') }]);

  // F is false beside T, and full beside P. An x beside a yes may be a tick or a cross.
  if (has(/^p$/) || (role === 'isFull' && /partial|type/i.test(header[index]!) && !has(/^t$/)))
    reword('f', 'full');
  reword('p', 'partial');
  const unclear = role === 'isFull' && (has(YES) ? has(/^x$/) && 'x' : has(/^f$/) && 'f');
  if (unclear) {
    const meaning = askAbout('letter', t('plainCsv.whichLetter', { letter: unclear.toUpperCase(), column: header[index] }));
    if (meaning === null)
      return null;
    reword(unclear, meaning);
  }

  const used = [...words.values()];
  const isNo = (word: string): boolean => NO.test(word) || no.test(word);
  const hasTicks = used.some(word => TICK.test(word));
  // Beside a real tick an x is a cross.
  const xIsCross = used.some(word => word !== 'x' && TICK.test(word));

  // In a column of ticks a blank means no. In a full column that only ever says yes, it may mean either.
  let blank = hasTicks && !used.some(isNo) ? false : undefined;
  if (role === 'isFull' && !hasTicks && used.includes('') && used.some(Boolean) && !used.some(isNo)) {
    const answer = askAbout('blank', t('plainCsv.whichBlank', { column: header[index] }));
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
