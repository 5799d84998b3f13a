import type { ReactNode } from 'react';
import type { ReminderValues } from './reminder-values';
import type { FormAction } from '@/components/form/use-record-form';
import type { RecordProps } from '@/components/with-logbook';
import type { ItemType } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { useTranslation } from 'react-i18next';
import { DayField } from '@/components/form/date-fields';
import { FieldFrame } from '@/components/form/field-frame';
import { FieldPair } from '@/components/form/field-pair';
import { FormScreen } from '@/components/form/form-screen';
import { NumberField } from '@/components/form/number-field';
import { TextField } from '@/components/form/text-field';
import { DistanceField } from '@/components/form/unit-fields';
import { useFormValue, useRecordForm } from '@/components/form/use-record-form';
import { ChipGroup } from '@/components/ui/chip';
import { latestOdometerKm } from '@/lib/database/readings';
import { InputError } from '@/lib/errors';
import { useFormat } from '@/lib/preferences/store';
import { ITEM_TYPES } from '@/lib/records/maintenance';
import { useToday } from '@/lib/use-today';
import { IntervalFields } from './components/interval-fields';
import { askToDeleteReminder } from './reminder-actions';
import { addReminder, editReminder } from './reminder-data';
import { presetValues, readReminderValues, reminderValues } from './reminder-values';
import { askForAlerts } from './use-alert-permission';
import { useSuggestions } from './use-suggestions';

export function ReminderFormScreen({ logbook, saved }: RecordProps<Reminder>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = format;
  const today = useToday();
  const latestKm = latestOdometerKm(logbook);
  const form = useRecordForm(() => reminderValues(saved ?? { startDate: today, startOdometerKm: latestKm }, format));
  const itemType = useFormValue(form, values => values.itemType);
  const suggest = useSuggestions(form, units);

  function chooseItem(item: ItemType): void {
    form.set('itemType', item === 'other' ? null : item);
    if (!saved)
      suggest(presetValues(logbook, item, today, format));
  }

  const save: FormAction<ReminderValues> = async (values, repository) => {
    const details = { ...readReminderValues(values, units), carId: logbook.car.id };
    // With no reading to count from, a preset's distance would never come due.
    if (!saved && latestKm === null && details.repeatKm && details.dueOdometerKm === null)
      throw new InputError({ dueOdometerKm: t('reminders.needTarget') });
    await repository.transaction(tx => (saved ? editReminder(tx, saved.id, details) : addReminder(tx, details)));
    void askForAlerts(repository);
    return true;
  };

  const itemLabel = t(saved ? 'reminders.item' : 'reminders.presets');
  return (
    <FormScreen form={form} title={t(saved ? 'reminders.edit' : 'reminders.new')} onSave={save} onDelete={saved ? (_values, repository) => askToDeleteReminder(repository, saved) : undefined}>
      <FieldFrame label={itemLabel}>
        <ChipGroup label={itemLabel} options={ITEM_TYPES.map(value => ({ value, label: t(`itemTypes.${value}`) }))} value={itemType ?? 'other'} onChange={chooseItem} />
      </FieldFrame>
      <TextField form={form} name="title" label={t('reminders.titleField')} />
      <DayField form={form} name="dueDate" label={t('reminders.dueDate')} />
      <DistanceField form={form} name="dueOdometerKm" label={t('reminders.dueOdometer')} hint={latestKm === null ? undefined : t('reminders.latest', { reading: format.distance(latestKm) })} />
      <IntervalFields form={form} onTyped={suggest} />
      <FieldPair>
        <NumberField form={form} name="leadDays" label={t('reminders.lead')} unit={t('reminders.daysUnit')} measure={units.count} />
        <DistanceField form={form} name="leadKm" label={t('reminders.lead')} />
      </FieldPair>
    </FormScreen>
  );
}
