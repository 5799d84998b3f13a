import type { ReactNode } from 'react';
import type { FillUpValues } from './fill-up-values';
import type { FillUpContext } from './submit-fill-up';
import type { FormAction, RecordForm } from '@/components/form/use-record-form';
import type { RecordProps } from '@/components/with-logbook';
import type { FillUp } from '@/lib/records/fill-up';
import { useTranslation } from 'react-i18next';
import { ToggleField } from '@/components/form/choice-fields';
import { MomentField } from '@/components/form/date-fields';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { useFormValue, useRecordForm } from '@/components/form/use-record-form';
import { Button } from '@/components/ui/button';
import { now } from '@/lib/dates';
import { useFormat } from '@/lib/preferences/store';
import { AmountFields } from './components/amount-fields';
import { DoubtHint } from './components/doubt-hint';
import { OdometerFields } from './components/odometer-fields';
import { askToDeleteFillUp } from './delete-fill-up';
import { fillUpValues } from './fill-up-values';
import { previewOf } from './preview';
import { submitFillUp } from './submit-fill-up';

/** The part that follows every keystroke. */
function PumpFields({ form, logbook, saved, format }: FillUpContext & { form: RecordForm<FillUpValues> }): ReactNode {
  const values = useFormValue(form, all => all);
  const preview = previewOf(logbook, saved, values, format.units);
  return (
    <>
      <OdometerFields form={form} byTrip={values.byTrip} preview={preview} />
      <AmountFields form={form} preview={preview} />
      {preview.doubt && <DoubtHint form={form} doubt={preview.doubt} />}
    </>
  );
}

export function FillUpFormScreen({ logbook, saved }: RecordProps<FillUp>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useRecordForm(() => fillUpValues(saved, now(), format.units));
  const context = { logbook, saved, format };

  const save: FormAction<FillUpValues> = (values, repository) => submitFillUp(repository, context, values);
  const saveAndAdd: FormAction<FillUpValues> = async (values, repository) => await save(values, repository) && (() => {
    form.restart({ ...fillUpValues(null, values.date, format.units), byTrip: values.byTrip });
    form.focus('odometerKm');
  });

  return (
    <FormScreen
      form={form}
      title={t(saved ? 'fillUps.edit' : 'fillUps.add')}
      firstFocus={saved ? undefined : 'odometerKm'}
      onSave={save}
      onDelete={saved ? (_values, repository) => askToDeleteFillUp(repository, saved) : undefined}
    >
      <PumpFields form={form} {...context} />
      <MomentField form={form} name="date" label={t('common.date')} />
      <ToggleField form={form} name="missedPrevious" label={t('fillUps.missed')} />
      <TextField form={form} name="note" label={t('common.note')} placeholder={t('common.optional')} multiline />
      {!saved && <Button variant="outline" label={t('fillUps.saveAndAdd')} onPress={() => form.run(saveAndAdd)} />}
    </FormScreen>
  );
}
