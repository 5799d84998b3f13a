import type { Moment } from '../dates';
import type { Car } from '../records/car';
import type { Extra } from '../records/extra';
import type { FillUp } from '../records/fill-up';
import type { Maintenance } from '../records/maintenance';
import type { Reminder } from '../records/reminder';
import type { Row, Table } from '../records/tables';
import type { Connection } from './sql';
import { instantOf } from '../dates';
import { selectTables } from './rows';

/**
 * One car with its records, each dated list oldest first. It is read once and then patched by
 * every write. A list that did not change keeps its identity, so results can be cached by it.
 */
export type Logbook = {
  readonly car: Car;
  readonly fillUps: readonly FillUp[];
  readonly maintenance: readonly Maintenance[];
  readonly extras: readonly Extra[];
  readonly reminders: readonly Reminder[];
};

export type Dated = { id: string; date: Moment; odometerKm: number | null };

function breakTie(a: Dated, b: Dated): number {
  return (a.odometerKm ?? 0) - (b.odometerKm ?? 0) || Number(a.id > b.id) - Number(a.id < b.id);
}

/** By instant, then odometer, then id, so that the order of entry never matters. */
export function compareRecords(a: Dated, b: Dated): number {
  return instantOf(a.date) - instantOf(b.date) || breakTie(a, b);
}

/** The order of `compareRecords`, parsing each date once. */
export function sortRecords<T extends Dated>(records: readonly T[]): T[] {
  return records
    .map(record => ({ record, instant: instantOf(record.date) }))
    .sort((a, b) => a.instant - b.instant || breakTie(a.record, b.record))
    .map(({ record }) => record);
}

/** How many items lead a sorted list while `isBefore` holds, by binary search. */
export function countBefore<T>(sorted: readonly T[], isBefore: (item: T) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(sorted[middle]!))
      low = middle + 1;
    else
      high = middle;
  }
  return low;
}

/** A sorted list without the record `id`, and with `record` in its right place if one is given. */
function replaceRecord<T extends Dated>(sorted: readonly T[], id: string, record: T | null): T[] {
  const next = sorted.filter(other => other.id !== id);
  if (record)
    next.splice(countBefore(next, other => compareRecords(other, record) < 0), 0, record);
  return next;
}

function replaceReminder(reminders: readonly Reminder[], reminder: Reminder, deleted: boolean): Reminder[] {
  const next = [...reminders];
  const index = next.findIndex(other => other.id === reminder.id);
  next.splice(index < 0 ? next.length : index, 1, ...deleted ? [] : [reminder]);
  return next;
}

/** The logbook after one of its rows was written or deleted: what `loadLogbook` would now read. */
export function patchLogbook(logbook: Logbook, table: Table, row: Row<Table>, deleted: boolean): Logbook {
  if (table === 'cars')
    return { ...logbook, car: row as Car };
  if (table === 'reminders')
    return { ...logbook, reminders: replaceReminder(logbook.reminders, row as Reminder, deleted) };
  if (table === 'attachments' || table === 'settings')
    return logbook;
  const next = { ...logbook, [table]: replaceRecord<Dated>(logbook[table], row.id, deleted ? null : row as Dated) };
  // The database clears a reminder's link to a deleted record.
  const unlink = (reminder: Reminder): Reminder => (reminder.maintenanceId === row.id ? { ...reminder, maintenanceId: null } : reminder);
  return table === 'maintenance' && deleted ? { ...next, reminders: next.reminders.map(unlink) } : next;
}

export async function loadLogbook(connection: Connection, carId: string): Promise<Logbook | null> {
  const own = { carId };
  const { cars: [car], fillUps, maintenance, extras, reminders } = await selectTables(connection, { cars: { id: carId }, fillUps: own, maintenance: own, extras: own, reminders: own });
  return car ? { car, fillUps: sortRecords(fillUps), maintenance: sortRecords(maintenance), extras: sortRecords(extras), reminders } : null;
}
