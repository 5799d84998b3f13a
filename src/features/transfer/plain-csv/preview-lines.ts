import type { Line } from '../components/summary-card';
import type { PlainFiles } from '../open-files';
import type { ImportPlan } from './plan-import';
import type { Format } from '@/lib/format';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { sortRecords } from '@/lib/database/logbook';
import { dayOf, now } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { sumMoney } from '@/lib/money';
import { formatNumber } from '@/lib/numbers';
import { fillUpAt } from '../fill-up-order';

const MAX_LISTED = 20;
/** In L/100km, from a plug-in hybrid to a motorhome. */
const LIKELY = { least: 1, most: 50 };

function listOf(names: readonly (string | number)[]): string {
  const distinct = [...new Set(names)];
  return distinct.slice(0, MAX_LISTED).join(t('plainCsv.listSeparator')) + (distinct.length > MAX_LISTED ? '…' : '');
}

/** What the user should see before anything is written. */
export function previewLines({ sheets, ignoredFiles }: PlainFiles, { fillUps, history, alreadyPresent, units }: ImportPlan, format: Format): Line[] {
  const added = sortRecords(fillUps);
  const { average, estimate } = consumptionOf(history);
  const ignoredColumns = sheets.flatMap(({ header, columns }) => header.filter((name, index) => name !== '' && !Object.values(columns).some(column => column?.index === index)));
  const lines: Line[] = [
    [t('transfer.tables.fillUps'), formatNumber(added.length)],
    [t('plainCsv.dates'), added[0] ? `${format.fullDay(added[0].date)} – ${format.fullDay(added.at(-1)!.date)}` : ''],
    [t('plainCsv.readAs'), listOf(units.flatMap(({ distance, volume }) => [t(`settings.unitNames.${distance}`), t(`settings.unitNames.${volume}`)]))],
    [t('dashboard.totalSpend'), format.money(sumMoney(added, fillUp => fillUp.totalCost))],
    [t('plainCsv.average'), (estimate === null ? '' : '≈') + format.consumption(average ?? estimate)],
    [t('transfer.skipped'), alreadyPresent > 0 ? formatNumber(alreadyPresent) : ''],
    [t('plainCsv.skippedRows'), listOf(sheets.flatMap(sheet => sheet.skippedRows))],
    [t('plainCsv.otherTables'), listOf(sheets.flatMap(sheet => sheet.otherTablesAt))],
    [t('plainCsv.ignoredColumns'), listOf(ignoredColumns)],
    [t('plainCsv.ignoredFiles'), listOf(ignoredFiles)],
  ];
  return lines.filter(([, value]) => value !== '');
}

/** What looks like a slip in the file. It is imported as written, since a record is easier to correct on a phone than a file. */
export function previewDoubts({ history }: ImportPlan, format: Format): string[] {
  const { average, estimate } = consumptionOf(history);
  const usual = average ?? estimate ?? LIKELY.least;
  const today = dayOf(now());
  const future = history.find(({ date }) => dayOf(date) > today);
  return [
    ...usual < LIKELY.least || usual > LIKELY.most ? [t('plainCsv.unlikelyAverage')] : [],
    ...future ? [t('plainCsv.futureRow', { fillUp: fillUpAt(future, format) })] : [],
  ];
}
