import type { ReactNode } from 'react';
import type { MaintenanceValues } from '../maintenance-values';
import type { RecordForm } from '@/components/form/use-record-form';
import type { RecordProps } from '@/components/with-logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToggleField } from '@/components/form/choice-fields';
import { useFormValue } from '@/components/form/use-record-form';
import { Detail } from '@/components/ui/text';
import { IntervalFields } from '@/features/reminders/components/interval-fields';
import { intervalValues } from '@/features/reminders/reminder-values';
import { describeInterval } from '@/features/reminders/wording';
import { useFormat } from '@/lib/preferences/store';
import { followUpOf } from '../follow-up';
import { readService } from '../maintenance-values';

/** Offers to complete the matching reminder, and to start the next. */
export function FollowUpFields({ form, logbook, saved }: RecordProps<Maintenance> & { form: RecordForm<MaintenanceValues> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const values = useFormValue(form, all => all);
  const { completes, doubtful, next } = followUpOf(logbook, readService(values, saved, format.units), format);
  const complete = doubtful ? 'completeAnyway' : 'complete';
  const reminding = values.remind && next !== null;

  // Prefilled when switched on and for each new item, never over what the user has typed since.
  const prefill = useEffectEvent(() => reminding && form.setAll(intervalValues(next, format.units)));
  useEffect(() => void prefill(), [reminding, values.itemType]);

  if (!completes && !next)
    return null;
  return (
    <View className="rounded-xl border border-line px-3">
      {completes && <ToggleField form={form} name={complete} label={t('maintenance.complete', { title: completes.title })} />}
      {completes && !next && values[complete] && <Detail className="pb-3">{t('maintenance.nextIn', { interval: describeInterval(completes, format) })}</Detail>}
      {next && <ToggleField form={form} name="remind" label={t('maintenance.remind')} />}
      {reminding && <View className="pb-3"><IntervalFields form={form} /></View>}
    </View>
  );
}
