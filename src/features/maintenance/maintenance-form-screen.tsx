import type { ReactNode } from 'react';
import type { MaintenanceValues } from './maintenance-values';
import type { FormAction } from '@/components/form/use-record-form';
import type { RecordProps } from '@/components/with-logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '@/components/form/choice-fields';
import { MomentField } from '@/components/form/date-fields';
import { FieldPair } from '@/components/form/field-pair';
import { FormScreen } from '@/components/form/form-screen';
import { PhotosField } from '@/components/form/photos-field';
import { TextField } from '@/components/form/text-field';
import { MoneyField } from '@/components/form/unit-fields';
import { useFormValue, useRecordForm } from '@/components/form/use-record-form';
import { FailureScreen } from '@/components/notice-screens';
import { getRepository } from '@/lib/database/connection';
import { now } from '@/lib/dates';
import { useFormat } from '@/lib/preferences/store';
import { queryKeys } from '@/lib/queries';
import { MAX_ATTACHMENTS } from '@/lib/records/attachment';
import { ITEM_TYPES } from '@/lib/records/maintenance';
import { FollowUpFields } from './components/follow-up-fields';
import { PhotoViewer } from './components/photo-viewer';
import { ReadingField } from './components/reading-field';
import { SuggestedField } from './components/suggested-field';
import { askToDeleteMaintenance } from './delete-maintenance';
import { namesUsed } from './items';
import { maintenanceValues } from './maintenance-values';
import { submitMaintenance } from './submit-maintenance';

function MaintenanceForm({ logbook, saved, savedPhotos }: RecordProps<Maintenance> & { savedPhotos: string[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = format;
  const form = useRecordForm(() => maintenanceValues(saved, savedPhotos, now(), units));
  const isCustom = useFormValue(form, values => values.itemType === 'other');
  const photos = useFormValue(form, values => values.photos);
  const [viewing, setViewing] = useState<number | null>(null);
  const earlier = namesUsed(logbook.maintenance);
  const save: FormAction<MaintenanceValues> = (values, repository) => submitMaintenance(repository, { logbook, saved }, values, format);

  return (
    <FormScreen form={form} title={t(saved ? 'maintenance.edit' : 'maintenance.add')} onSave={save} onDelete={saved ? (_values, repository) => askToDeleteMaintenance(repository, saved) : undefined}>
      <ChipsField form={form} name="itemType" label={t('reminders.item')} options={ITEM_TYPES.map(value => ({ value, label: t(`itemTypes.${value}`) }))} />
      {isCustom && <SuggestedField form={form} name="customLabel" label={t('maintenance.customLabel')} earlier={earlier.customLabel} />}
      <FieldPair>
        <MoneyField form={form} name="cost" label={t('maintenance.cost')} />
        <ReadingField form={form} logbook={logbook} saved={saved} />
      </FieldPair>
      <MomentField form={form} name="date" label={t('common.date')} />
      <FollowUpFields form={form} logbook={logbook} saved={saved} />
      <SuggestedField form={form} name="shop" label={t('maintenance.shop')} earlier={earlier.shop} />
      <TextField form={form} name="notes" label={t('maintenance.notes')} multiline />
      <PhotosField form={form} name="photos" label={t('maintenance.photos', { max: MAX_ATTACHMENTS })} folder="attachments" max={MAX_ATTACHMENTS} onOpen={setViewing} />
      {viewing !== null && <PhotoViewer paths={photos} first={viewing} onClose={() => setViewing(null)} />}
    </FormScreen>
  );
}

export function MaintenanceFormScreen({ logbook, saved }: RecordProps<Maintenance>): ReactNode {
  const { data: attachments, error, refetch } = useQuery({
    queryKey: queryKeys.car(logbook.car.id, 'attachments', saved?.id ?? ''),
    queryFn: async () => (await getRepository()).list('attachments', { maintenanceId: saved?.id }),
    enabled: saved !== null,
    gcTime: 0,
  });
  if (saved && !attachments)
    return error && <FailureScreen error={error} onRetry={() => void refetch()} />;
  return <MaintenanceForm logbook={logbook} saved={saved} savedPhotos={attachments?.map(attachment => attachment.filePath) ?? []} />;
}
