import type { Day } from '@/lib/dates';
import type { Format } from '@/lib/format';
import type { ItemType } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { monthsAfter } from '@/lib/dates';
import { kmAfter } from '@/lib/records/reminder-distance';

export type Interval = Pick<Reminder, 'repeatMonths' | 'repeatKm'>;

export function isSet({ repeatMonths, repeatKm }: Interval): boolean {
  return repeatMonths !== null || repeatKm !== null;
}

/** Common intervals, as round numbers in either unit. They are only a starting point for the form. */
const PRESETS: Record<ItemType, { months: number; km?: number; mi?: number }> = {
  oilChange: { months: 6, km: 5000, mi: 5000 },
  service: { months: 12, km: 10_000, mi: 10_000 },
  brakePads: { months: 24, km: 30_000, mi: 20_000 },
  tyres: { months: 48, km: 50_000, mi: 30_000 },
  inspection: { months: 12 },
  other: { months: 12 },
};

const LEAD = { km: 500, mi: 300 };

export function presetInterval(itemType: ItemType, { labels, units }: Format): Interval {
  const { months, [labels.distance]: distance } = PRESETS[itemType];
  return { repeatMonths: months, repeatKm: distance === undefined ? null : units.distance.toStored(distance) };
}

export function defaultLeadKm({ labels, units }: Format): number {
  return units.distance.toStored(LEAD[labels.distance]);
}

/** The columns of a reminder that falls due one interval after a day and a reading. */
export function dueAfter(startDate: Day, startOdometerKm: number | null, { repeatMonths, repeatKm }: Interval): Interval & Pick<Reminder, 'startDate' | 'startOdometerKm' | 'dueDate' | 'dueOdometerKm'> {
  return {
    repeatMonths,
    repeatKm,
    startDate,
    startOdometerKm,
    dueDate: repeatMonths === null ? null : monthsAfter(startDate, repeatMonths),
    dueOdometerKm: kmAfter(startOdometerKm, repeatKm),
  };
}
