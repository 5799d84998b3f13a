import type { Undoing } from './maintenance-data';
import type { MaintenanceValues } from './maintenance-values';
import type { Mistake } from './reminder-mistakes';
import type { RecordProps } from '@/components/with-logbook';
import type { Repository } from '@/lib/database/repository';
import type { Format } from '@/lib/format';
import type { Maintenance } from '@/lib/records/maintenance';
import { confirmReading, refuseFuture } from '@/components/form/record-checks';
import { ask } from '@/components/ui/ask';
import { askForAlerts } from '@/features/reminders/use-alert-permission';
import { now } from '@/lib/dates';
import { newId } from '@/lib/device/ids';
import { t } from '@/lib/i18n';
import { readEntry } from '@/lib/number-entry';
import { trimmedOrNull } from '@/lib/records/fields';
import { parseRow } from '@/lib/records/tables';
import { followUpOf } from './follow-up';
import { saveMaintenance } from './maintenance-data';
import { readService, takenOffers } from './maintenance-values';
import { mistakeIn } from './reminder-mistakes';

function askToUndo({ reminder, remedy, because }: Mistake): Promise<Undoing | null> {
  return ask<Undoing>({
    title: t(`maintenance.${remedy}.title`, { title: reminder.title }),
    message: t(`maintenance.because.${because}`),
    choices: [{ value: { [remedy]: reminder }, label: t(`maintenance.${remedy}.yes`) }, { value: {}, label: t(`maintenance.${remedy}.no`) }],
  });
}

/** Checks the form, asks what is in doubt, and saves. False if the user backs out of a question. */
export async function submitMaintenance(repository: Repository, { logbook, saved }: RecordProps<Maintenance>, values: MaintenanceValues, format: Format): Promise<boolean> {
  refuseFuture(values.date);
  const { units } = format;
  const service = readService(values, saved, units);
  const paid = { cost: readEntry(values.cost, units.money), shop: trimmedOrNull(values.shop), notes: trimmedOrNull(values.notes) };
  const record = parseRow('maintenance', { ...service, ...paid, id: saved?.id ?? newId(), carId: logbook.car.id, createdAt: saved?.createdAt ?? now() });
  if (!await confirmReading(logbook, record.odometerKm, record))
    return false;

  const mistake = saved && mistakeIn(logbook, saved, record);
  const undoing = mistake ? await askToUndo(mistake) : {};
  if (!undoing)
    return false;

  const taken = takenOffers(followUpOf(logbook, service, format), values, format);
  await saveMaintenance(repository, record, { saved, photos: values.photos, ...taken, ...undoing });
  if (taken.next)
    void askForAlerts(repository);
  return true;
}
