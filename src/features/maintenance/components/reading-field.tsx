import type { ReactNode } from 'react';
import type { MaintenanceValues } from '../maintenance-values';
import type { RecordForm } from '@/components/form/use-record-form';
import type { RecordProps } from '@/components/with-logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import { useTranslation } from 'react-i18next';
import { DistanceField } from '@/components/form/unit-fields';
import { useFormValue } from '@/components/form/use-record-form';
import { useFormat } from '@/lib/preferences/store';
import { followUpOf } from '../follow-up';
import { readService, takenOffers } from '../maintenance-values';

/** The odometer, which is optional unless a reminder is to be counted from it. */
export function ReadingField({ form, logbook, saved }: RecordProps<Maintenance> & { form: RecordForm<MaintenanceValues> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const needed = useFormValue(form, (values) => {
    const { completes, next } = takenOffers(followUpOf(logbook, readService(values, saved, format.units), format), values, format);
    return Boolean(completes?.repeatKm ?? next?.repeatKm);
  });
  return <DistanceField form={form} name="odometerKm" label={t('common.odometer')} placeholder={needed ? undefined : t('common.optional')} />;
}
