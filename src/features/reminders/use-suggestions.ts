import type { ReminderValues } from './reminder-values';
import type { RecordForm } from '@/components/form/use-record-form';
import type { Units } from '@/lib/units';
import { useState } from 'react';
import { entryOf } from '@/lib/number-entry';
import { reminderSchema } from '@/lib/records/reminder';
import { dueAfter } from './presets';
import { readInterval } from './reminder-values';

type Targets = Pick<ReminderValues, 'dueDate' | 'dueOdometerKm'>;

/** One interval after the start, for each of the two intervals that is filled in and valid. */
function countedTargets(values: ReminderValues, units: Units): Partial<Targets> {
  if (values.startDate === null)
    return {};
  const typed = readInterval(values, units);
  const valid = (name: keyof typeof typed): number | null => reminderSchema.shape[name].safeParse(typed[name]).data ?? null;
  const { dueDate, dueOdometerKm } = dueAfter(values.startDate, values.startOdometerKm, { repeatMonths: valid('repeatMonths'), repeatKm: valid('repeatKm') });
  return { ...dueDate !== null && { dueDate }, ...dueOdometerKm !== null && { dueOdometerKm: entryOf(dueOdometerKm, units.distance) } };
}

function isEmpty(value: ReminderValues[keyof ReminderValues]): boolean {
  return !(typeof value === 'object' ? value?.text : value);
}

function createSuggester(form: RecordForm<ReminderValues>, units: Units): (preset?: Partial<ReminderValues>) => void {
  const current = (): ReminderValues => form.api.state.values as ReminderValues;
  const opened = current();
  const counted = countedTargets(opened, units);
  // What the app last put in each field. A saved target that was not counted is the owner's.
  const suggested: Record<string, unknown> = {
    ...opened,
    dueDate: counted.dueDate ?? null,
    dueOdometerKm: counted.dueOdometerKm?.kept === opened.dueOdometerKm.kept && opened.dueOdometerKm,
  };

  function fill(values: Partial<ReminderValues>, emptiedToo: boolean): void {
    for (const name of Object.keys(values) as (keyof ReminderValues)[]) {
      if (current()[name] === suggested[name] || (emptiedToo && isEmpty(current()[name]))) {
        suggested[name] = values[name];
        form.setAll({ [name]: values[name] });
      }
    }
  }

  return (preset) => {
    fill(preset ?? {}, true);
    fill({ dueDate: opened.dueDate, dueOdometerKm: opened.dueOdometerKm, ...countedTargets(current(), units) }, preset !== undefined);
  };
}

/** A function that fills in a preset, if given one, and counts the targets from the intervals. It leaves what the owner typed. */
export function useSuggestions(form: RecordForm<ReminderValues>, units: Units): ReturnType<typeof createSuggester> {
  const [suggest] = useState(() => createSuggester(form, units));
  return suggest;
}
