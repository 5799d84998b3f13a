import type { MaintenanceValues } from './maintenance-values';
import type { MistakenCompletion } from './mistaken-completion';
import type { RecordProps } from '@/components/with-logbook';
import type { Repository } from '@/lib/database/repository';
import type { Format } from '@/lib/format';
import type { Maintenance } from '@/lib/records/maintenance';
import { confirmReading, refuseFuture } from '@/components/form/record-checks';
import { ask } from '@/components/ui/ask';
import { defaultLeadKm } from '@/features/reminders/presets';
import { readInterval } from '@/features/reminders/reminder-values';
import { askForAlerts } from '@/features/reminders/use-alert-permission';
import { now } from '@/lib/dates';
import { newId } from '@/lib/device/ids';
import { t } from '@/lib/i18n';
import { readEntry } from '@/lib/number-entry';
import { trimmedOrNull } from '@/lib/records/fields';
import { parseRow } from '@/lib/records/tables';
import { followUpOf } from './follow-up';
import { saveMaintenance } from './maintenance-data';
import { readService } from './maintenance-values';
import { mistakenCompletion } from './mistaken-completion';

function askToReopen({ reminder: { title }, because }: MistakenCompletion): Promise<boolean | null> {
  return ask({
    title: t('maintenance.reopen.title', { title }),
    message: t(`maintenance.reopen.${because}`),
    choices: [{ value: true, label: t('maintenance.reopen.yes') }, { value: false, label: t('maintenance.reopen.no') }],
  });
}

/** Checks the form, asks what is in doubt, and saves. False if the user backs out of a question. */
export async function submitMaintenance(repository: Repository, { logbook, saved }: RecordProps<Maintenance>, values: MaintenanceValues, format: Format): Promise<boolean> {
  refuseFuture(values.date);
  const { units } = format;
  const service = readService(values, saved, units);
  const paid = { cost: readEntry(values.cost, units.money), shop: trimmedOrNull(values.shop), notes: trimmedOrNull(values.notes) };
  const record = parseRow('maintenance', { ...service, ...paid, id: saved?.id ?? newId(), carId: logbook.car.id, createdAt: saved?.createdAt ?? now() });
  if (!await confirmReading(logbook, record.odometerKm))
    return false;

  const mistaken = saved && mistakenCompletion(logbook, saved, record);
  const reopen = mistaken !== null && await askToReopen(mistaken);
  if (reopen === null)
    return false;

  const offers = followUpOf(logbook, service, format);
  const completes = (offers.doubtful ? values.completeAnyway : values.complete) ? offers.completes : null;
  const next = offers.next && values.remind ? { ...readInterval(values, units), leadKm: defaultLeadKm(format) } : null;
  await saveMaintenance(repository, record, { saved, photos: values.photos, completes, reopens: reopen ? mistaken?.reminder : null, next });
  if (next)
    void askForAlerts(repository);
  return true;
}
