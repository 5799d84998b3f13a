import type { ReactNode } from 'react';
import type { LogbookProps, RecordProps } from '@/components/with-logbook';
import type { Reminder } from '@/lib/records/reminder';
import { useTranslation } from 'react-i18next';
import { ToggleField } from '@/components/form/choice-fields';
import { MomentField } from '@/components/form/date-fields';
import { FormScreen } from '@/components/form/form-screen';
import { confirmReading, refuseFuture } from '@/components/form/record-checks';
import { DistanceField, MoneyField } from '@/components/form/unit-fields';
import { useFormValue, useRecordForm } from '@/components/form/use-record-form';
import { GoneScreen } from '@/components/notice-screens';
import { Detail, Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { describeInterval } from '@/features/reminders/wording';
import { latestOdometerKm } from '@/lib/database/readings';
import { now } from '@/lib/dates';
import { entryOf, readEntry } from '@/lib/number-entry';
import { useFormat } from '@/lib/preferences/store';
import { trimmedOrNull } from '@/lib/records/fields';
import { parseColumn } from '@/lib/records/tables';
import { SuggestedField } from './components/suggested-field';
import { namesUsed } from './items';
import { markDone } from './maintenance-data';

function MarkDoneForm({ logbook, reminder }: LogbookProps & { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = format;
  const form = useRecordForm(() => ({ date: now(), odometerKm: entryOf(latestOdometerKm(logbook) || null, units.distance), withRecord: false, cost: entryOf(null, units.money), shop: '' }));
  const withRecord = useFormValue(form, values => values.withRecord);
  const interval = describeInterval(reminder, format);

  return (
    <FormScreen
      form={form}
      title={t('reminders.markDone')}
      onSave={async (values, repository) => {
        refuseFuture(values.date);
        const odometerKm = parseColumn('maintenance', 'odometerKm', readEntry(values.odometerKm, units.distance));
        if (!await confirmReading(logbook, odometerKm, values))
          return false;
        await markDone(repository, reminder, { date: values.date, odometerKm }, values.withRecord ? { cost: readEntry(values.cost, units.money), shop: trimmedOrNull(values.shop) } : null);
        toast(t('maintenance.markedDone'));
        return true;
      }}
    >
      <Text size="title" weight="medium" numberOfLines={3}>{reminder.title}</Text>
      <MomentField form={form} name="date" label={t('common.date')} />
      <DistanceField form={form} name="odometerKm" label={t('common.odometer')} />
      {interval ? <Detail>{t('maintenance.nextIn', { interval })}</Detail> : null}
      <ToggleField form={form} name="withRecord" label={t('maintenance.withRecord')} />
      {withRecord && <MoneyField form={form} name="cost" label={t('maintenance.cost')} />}
      {withRecord && <SuggestedField form={form} name="shop" label={t('maintenance.shop')} earlier={namesUsed(logbook.maintenance).shop} />}
    </FormScreen>
  );
}

export function MarkDoneScreen({ logbook, saved }: RecordProps<Reminder>): ReactNode {
  return saved && saved.status !== 'done' ? <MarkDoneForm logbook={logbook} reminder={saved} /> : <GoneScreen />;
}
