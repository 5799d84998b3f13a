import type { Sheet } from './find-sheet';
import type { Decide } from './questions';
import type { Day, Moment } from '@/lib/dates';
import type { Format } from '@/lib/format';
import { localDate, toMoment } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { rowError } from '../row-errors';

const ORDERS = { dmy: [2, 1, 0], mdy: [2, 0, 1], ymd: [0, 1, 2] } as const;
export type DateOrder = keyof typeof ORDERS;

/** A cell's three date numbers as written, their order if the spelling fixes it, else which end could be the year, and the time as `HH:MM:SS`. */
export type DateCell = { parts: number[]; order?: DateOrder; yearAt?: { start: boolean; end: boolean }; time?: string; offset?: string };

const MONTHS = ['january', 'february', 'march', 'april', 'may', 'june', 'july', 'august', 'september', 'october', 'november', 'december'];
const TIME = /(?:^|[\sT,日号]|(?=[上下中晚早凌]))(?:at )?(上午|下午|中午|晚上|早上|凌晨)? ?(\d{1,2})[:时点](\d{1,2})(?:[:分](?:(\d{1,2})(?:[.,]\d+)?秒?)?)? ?(?:([ap])\.?m\.?)? ?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?|(?:星期|周)[一二三四五六日天]/i;
/** Days from a spreadsheet's day 0 to 1 January 1970. */
const SERIAL_EPOCH = 25_569;

const two = (value: number): string => String(value).padStart(2, '0');

function readTime([, period = '', hour, minute, second = '0', half = '', zone]: RegExpExecArray): Pick<DateCell, 'time' | 'offset'> | null {
  let hours = Number(hour);
  if (hours < 12 && (/p/i.test(half) || /下午|晚上/.test(period) || (period === '中午' && hours < 3)))
    hours += 12;
  else if (hours === 12 && (/a/i.test(half) || /上午|凌晨/.test(period)))
    hours = 0;
  if (hours > 23 || Number(minute) > 59 || Number(second) > 59)
    return null;
  const offset = zone && (/\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}` : 'Z');
  return { time: `${two(hours)}:${two(Number(minute))}:${two(Number(second))}`, offset };
}

function readDay(text: string): DateCell | null {
  const numeric = /^(\d{1,4}) ?[-/.年 ] ?(\d{1,2}) ?[-/.月 ] ?(\d{1,4}) ?[.日号]?$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (numeric) {
    const [, first = '', middle, last = ''] = numeric;
    return { parts: [first, middle, last].map(Number), order: first.length > 2 || text.includes('年') ? 'ymd' : undefined, yearAt: { start: first.length === 2 && last.length <= 2, end: last.length > 1 } };
  }
  if (/^[2-6]\d{4}(?:[.,]\d+)?$/.test(text)) {
    const iso = new Date(Math.round((Number(text.replace(',', '.')) - SERIAL_EPOCH) * 86_400) * 1000).toISOString();
    return { parts: iso.slice(0, 10).split('-').map(Number), order: 'ymd', time: text.length > 5 ? iso.slice(11, 19) : undefined };
  }
  const words = text.toLowerCase().replace(/(\d)(?:st|nd|rd|th)\b|\bof\b/g, '$1').match(/[a-z]+|\d+/g) ?? [];
  const [name = '', ...otherNames] = words.filter(word => /\D/.test(word));
  const [a = '', b = ''] = words.filter(word => /\d/.test(word));
  const month = name.length < 3 ? 0 : MONTHS.findIndex(full => full.startsWith(name)) + 1;
  if (words.length !== 3 || otherNames.length > 0 || month === 0)
    return null;
  return { parts: [Number(a), month, Number(b)], order: a.length > 2 ? 'ymd' : 'dmy' };
}

/** Null if the text is no date. */
export function readDateCell(cell: string): DateCell | null {
  const text = (/^[\d/:+T-]{0,40}$/.test(cell) ? cell : cell.slice(0, 80).normalize('NFKC').replace(WEEKDAY, '').replace(/\s+/g, ' ')).replace(/^[\s,']+|\s$/g, '');
  const match = TIME.exec(text);
  const clock = match ? readTime(match) : {};
  const day = readDay(match ? text.slice(0, match.index).replace(/[\s,]$/, '') : text);
  return day && clock && Object.assign(day, clock);
}

/** A date with the time from a column of its own, where `8am` and `8.30` can be nothing else. */
export function readDateAndTime(date: string, time: string): DateCell | null {
  const clock = time.replace(/^(\d\d?)[.h](?=\d\d(?!\d))/, '$1:').replace(/^(\d\d?)(?= ?[ap]\.?m)/i, '$1:00').replace(/[时点]$/, ':00');
  return readDateCell(`${date.replace(/ 0?0:00(?::00)?$/, '')} ${clock}`);
}

/** Null if there is no such day. */
export function dayIn({ parts, order: fixed }: DateCell, order: DateOrder): Day | null {
  const [written = 0, month = 0, day = 0] = ORDERS[fixed ?? order].map(index => parts[index]!);
  const year = written < 100 ? written + (written < 70 ? 2000 : 1900) : written;
  const real = year >= 1900 && month >= 1 && month <= 12 && day >= 1 && (day <= 28 || day <= new Date(Date.UTC(year, month, 0)).getUTCDate());
  return real ? `${year}-${two(month)}-${two(day)}` : null;
}

/** A time with no offset is by the phone's clock, and a day with no time starts at midnight. */
export function momentOn(day: Day, { time = '00:00:00', offset }: DateCell): Moment {
  return offset ? `${day}T${time}${offset}` : toMoment(localDate(day, time));
}

type Dated = { number: number; text: string; date: DateCell | null };

/** One order of day, month and year for the whole file: the only one that fits every row, or else what the user says. */
export function dateOrderOf({ name, header }: Sheet, label: string, rows: readonly Dated[], format: Format, decide: Decide): DateOrder | null {
  const open = rows.filter((row): row is Dated & { date: DateCell } => row.date !== null && !row.date.order);
  const variety = (index: number): number => new Set(open.map(({ date }) => date.parts[index])).size;
  // A two-digit year may come first in a Chinese file, or if that number varies less than the last.
  const yearMayEnd = open.every(({ date }) => date.yearAt?.end);
  const yearMayLead = open.every(({ date }) => date.yearAt?.start) && (!yearMayEnd || variety(0) < variety(2) || /[\u4E00-\u9FFF]/.test(header.join()));
  let orders: DateOrder[] = yearMayLead ? ['dmy', 'mdy', 'ymd'] : ['dmy', 'mdy'];
  let settledBy: Dated | undefined;
  for (const row of open) {
    const fitting = orders.filter(order => dayIn(row.date, order));
    if (fitting.length === 0 && settledBy && (dayIn(row.date, 'dmy') ?? dayIn(row.date, 'mdy')))
      throw rowError(label, row.number, t('plainCsv.mixedOrders', { value: row.text, other: settledBy.text, row: settledBy.number }));
    if (fitting.length > 0 && fitting.length < orders.length)
      [orders, settledBy] = [fitting, row];
  }
  const unclear = open.find(({ date }) => orders.every(order => dayIn(date, order)) && new Set(orders.map(order => dayIn(date, order))).size === orders.length)
    ?? open.find(({ date }) => orders.every(order => dayIn(date, order)) && orders.some(order => dayIn(date, order) !== dayIn(date, orders[0]!)));
  if (!unclear || orders.length === 1)
    return orders[0]!;
  const prompt = rowError(label, unclear.number, t('plainCsv.whichOrder', { value: unclear.text })).message;
  return decide(`order ${name}`, prompt, orders.map(order => ({ value: order, label: format.fullDay(dayIn(unclear.date, order)!) })));
}
