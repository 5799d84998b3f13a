import type { ReactNode } from 'react';
import type { RecordProps } from '@/components/with-logbook';
import type { Extra } from '@/lib/records/extra';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '@/components/form/choice-fields';
import { MomentField } from '@/components/form/date-fields';
import { FieldPair } from '@/components/form/field-pair';
import { FormScreen } from '@/components/form/form-screen';
import { confirmReading, refuseFuture } from '@/components/form/record-checks';
import { TextField } from '@/components/form/text-field';
import { DistanceField, MoneyField } from '@/components/form/unit-fields';
import { useRecordForm } from '@/components/form/use-record-form';
import { now } from '@/lib/dates';
import { newId } from '@/lib/device/ids';
import { entryOf, readEntry } from '@/lib/number-entry';
import { useFormat } from '@/lib/preferences/store';
import { EXTRA_CATEGORIES } from '@/lib/records/extra';
import { trimmedOrNull } from '@/lib/records/fields';
import { parseRow } from '@/lib/records/tables';
import { askToDeleteExtra } from './delete-extra';
import { saveExtra } from './extra-data';

export function ExtraFormScreen({ logbook, saved }: RecordProps<Extra>): ReactNode {
  const { t } = useTranslation();
  const { units } = useFormat();
  const form = useRecordForm(() => ({
    category: saved?.category ?? 'wash',
    amount: entryOf(saved?.amount, units.money),
    odometerKm: entryOf(saved?.odometerKm, units.distance),
    date: saved?.date ?? now(),
    note: saved?.note ?? '',
  }));

  return (
    <FormScreen
      form={form}
      title={t(saved ? 'extras.edit' : 'extras.add')}
      firstFocus={saved ? undefined : 'amount'}
      onDelete={saved ? (_values, repository) => askToDeleteExtra(repository, saved) : undefined}
      onSave={async (values, repository) => {
        refuseFuture(values.date);
        const extra = parseRow('extras', {
          ...values,
          id: saved?.id ?? newId(),
          carId: logbook.car.id,
          amount: readEntry(values.amount, units.money),
          odometerKm: readEntry(values.odometerKm, units.distance),
          note: trimmedOrNull(values.note),
        });
        if (!await confirmReading(logbook, extra.odometerKm, extra))
          return false;
        await saveExtra(repository, extra, saved);
        return true;
      }}
    >
      <ChipsField form={form} name="category" label={t('extras.category')} options={EXTRA_CATEGORIES.map(value => ({ value, label: t(`extras.categories.${value}`) }))} />
      <FieldPair>
        <MoneyField form={form} name="amount" label={t('extras.amount')} />
        <DistanceField form={form} name="odometerKm" label={t('common.odometer')} placeholder={t('common.optional')} />
      </FieldPair>
      <MomentField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="note" label={t('common.note')} placeholder={t('common.optional')} multiline />
    </FormScreen>
  );
}
