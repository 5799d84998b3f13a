import type { Logbook } from '@/lib/database/logbook';
import type { Day } from '@/lib/dates';
import type { Format } from '@/lib/format';
import type { NumberEntry } from '@/lib/number-entry';
import type { ItemType } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import type { Draft } from '@/lib/records/tables';
import type { Units } from '@/lib/units';
import { latestOdometerKm, odometerKmOn } from '@/lib/database/readings';
import { dayOf } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { entryOf, readEntry } from '@/lib/number-entry';
import { defaultLeadKm, presetInterval } from './presets';

export type IntervalValues = Record<'repeatMonths' | 'repeatKm', NumberEntry>;
type Unchanged = Pick<Reminder, 'title' | 'itemType' | 'dueDate' | 'startDate' | 'startOdometerKm'>;
export type ReminderValues = Unchanged & IntervalValues & Record<'dueOdometerKm' | 'leadDays' | 'leadKm', NumberEntry>;

export function intervalValues({ repeatMonths, repeatKm }: Partial<Reminder>, units: Units): IntervalValues {
  return { repeatMonths: entryOf(repeatMonths, units.count), repeatKm: entryOf(repeatKm, units.distance) };
}

export function readInterval(values: IntervalValues, units: Units): Pick<Reminder, keyof IntervalValues> {
  return { repeatMonths: readEntry(values.repeatMonths, units.count), repeatKm: readEntry(values.repeatKm, units.distance) };
}

export function reminderValues(from: Partial<Reminder>, format: Format): ReminderValues {
  const { title = '', itemType = null, dueDate = null, startDate = null, startOdometerKm = null, leadDays = 7, leadKm = defaultLeadKm(format) } = from;
  const { units } = format;
  const numbers = { dueOdometerKm: entryOf(from.dueOdometerKm, units.distance), leadDays: entryOf(leadDays, units.count), leadKm: entryOf(leadKm, units.distance) };
  return { title, itemType, dueDate, startDate, startOdometerKm, ...numbers, ...intervalValues(from, units) };
}

export function readReminderValues(values: ReminderValues, units: Units): Partial<Draft<'reminders'>> {
  return {
    ...values,
    title: values.title.trim(),
    dueOdometerKm: readEntry(values.dueOdometerKm, units.distance),
    leadDays: readEntry(values.leadDays, units.count) ?? 0,
    leadKm: readEntry(values.leadKm, units.distance) ?? 0,
    ...readInterval(values, units),
  };
}

/** A repeating reminder for an item, counted from when it was last done, or else from now. Other is a blank one. */
export function presetValues(logbook: Logbook, itemType: ItemType, today: Day, format: Format): Partial<ReminderValues> {
  const fromNow = { startDate: today, startOdometerKm: latestOdometerKm(logbook) };
  if (itemType === 'other')
    return { ...fromNow, title: '', ...intervalValues({}, format.units) };
  const last = logbook.maintenance.findLast(record => record.itemType === itemType);
  const start = last ? { startDate: dayOf(last.date), startOdometerKm: last.odometerKm ?? odometerKmOn(logbook, dayOf(last.date)) } : fromNow;
  return { title: t(`itemTypes.${itemType}`), ...start, ...intervalValues(presetInterval(itemType, format), format.units) };
}
