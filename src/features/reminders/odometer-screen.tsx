import type { ReactNode } from 'react';
import type { FormAction } from '@/components/form/use-record-form';
import type { LogbookProps } from '@/components/with-logbook';
import type { NumberEntry } from '@/lib/number-entry';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/form-screen';
import { confirmReading } from '@/components/form/record-checks';
import { DistanceField } from '@/components/form/unit-fields';
import { useRecordForm } from '@/components/form/use-record-form';
import { confirmDelete } from '@/components/ui/ask';
import { Detail } from '@/components/ui/text';
import { correctCopiedReadings } from '@/lib/database/copied-readings';
import { highestRecordedKm, latestOdometerKm } from '@/lib/database/readings';
import { now } from '@/lib/dates';
import { InputError } from '@/lib/errors';
import { readEntry } from '@/lib/number-entry';
import { useFormat } from '@/lib/preferences/store';
import { parseColumn } from '@/lib/records/tables';
import { compareKm } from '@/lib/units';

type Values = { readingKm: NumberEntry };

/** Gives reminders a fresh reading without logging a purchase. */
export function OdometerScreen({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useRecordForm((): Values => ({ readingKm: { text: '' } }));
  const { car } = logbook;
  const latestKm = latestOdometerKm(logbook);

  const save: FormAction<Values> = async (values, repository) => {
    const readingKm = parseColumn('cars', 'readingKm', readEntry(values.readingKm, format.units.distance));
    // It may correct the last update, but not go below what the records say.
    const floorKm = latestOdometerKm({ ...logbook, car: { ...car, readingKm: null } }) ?? 0;
    if (readingKm === null)
      throw new InputError({ readingKm: t('errors.required') });
    if (compareKm(readingKm, floorKm) < 0) {
      // A reading given at Mark done is on no record, so the timeline would not lead to it.
      const done = floorKm === highestRecordedKm(logbook) ? undefined : logbook.reminders.find(reminder => reminder.doneOdometerKm === floorKm);
      throw new InputError({ readingKm: t(done ? 'reminders.belowDone' : 'reminders.belowRecords', { reading: format.distance(floorKm), title: done?.title }) });
    }
    if (!await confirmReading(logbook, readingKm))
      return false;
    await repository.transaction(async (tx) => {
      await tx.update('cars', car.id, { readingKm, readingDate: now() });
      if (readingKm < (car.readingKm ?? 0))
        await correctCopiedReadings(tx, car.id, { odometerKm: car.readingKm }, { odometerKm: readingKm });
    });
    return true;
  };

  const forget: FormAction<Values> = (_values, repository) =>
    confirmDelete({ title: t('reminders.forgetReading', { reading: format.distance(car.readingKm!) }) }, () => repository.update('cars', car.id, { readingKm: null, readingDate: null }));

  return (
    <FormScreen form={form} title={t('reminders.updateOdometer')} firstFocus="readingKm" onSave={save} onDelete={car.readingKm === null ? undefined : forget}>
      <DistanceField form={form} name="readingKm" label={t('common.odometer')} hint={latestKm === null ? undefined : t('reminders.latest', { reading: format.distance(latestKm) })} />
      <Detail>{t('reminders.updateOdometerHint')}</Detail>
    </FormScreen>
  );
}
