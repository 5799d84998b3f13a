import type { Line } from '../components/summary-card';
import type { PlainFiles } from '../open-files';
import type { ImportPlan } from './plan-import';
import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { sortRecords } from '@/lib/database/logbook';
import { t } from '@/lib/i18n';
import { sumMoney } from '@/lib/money';
import { formatNumber } from '@/lib/numbers';

const MAX_LISTED = 20;

function listOf(names: readonly (string | number)[]): string {
  const distinct = [...new Set(names)];
  return distinct.slice(0, MAX_LISTED).join(t('plainCsv.listSeparator')) + (distinct.length > MAX_LISTED ? '…' : '');
}

/** What the user should see before anything is written. */
export function previewLines({ sheets, ignoredFiles }: PlainFiles, { fillUps, alreadyPresent, units }: ImportPlan, stored: readonly FillUp[], format: Format): Line[] {
  const added = sortRecords(fillUps);
  const { average, estimate } = consumptionOf(stored.length > 0 ? sortRecords([...stored, ...added]) : added);
  const ignoredColumns = sheets.flatMap(({ header, columns }) => header.filter((name, index) => name !== '' && !Object.values(columns).some(column => column?.index === index)));
  const lines: Line[] = [
    [t('transfer.tables.fillUps'), formatNumber(added.length)],
    [t('plainCsv.dates'), added[0] ? `${format.fullDay(added[0].date)} – ${format.fullDay(added.at(-1)!.date)}` : ''],
    [t('plainCsv.readAs'), listOf(units.flatMap(({ distance, volume }) => [t(`settings.unitNames.${distance}`), t(`settings.unitNames.${volume}`)]))],
    [t('dashboard.totalSpend'), format.money(sumMoney(added, fillUp => fillUp.totalCost))],
    [t('plainCsv.average'), (estimate === null ? '' : '≈') + format.consumption(average ?? estimate)],
    [t('transfer.skipped'), alreadyPresent > 0 ? formatNumber(alreadyPresent) : ''],
    [t('plainCsv.skippedRows'), listOf(sheets.flatMap(sheet => sheet.skippedRows))],
    [t('plainCsv.otherTables'), listOf(sheets.flatMap(sheet => sheet.otherTablesAt ?? []))],
    [t('plainCsv.ignoredColumns'), listOf(ignoredColumns)],
    [t('plainCsv.ignoredFiles'), listOf(ignoredFiles)],
  ];
  return lines.filter(([, value]) => value !== '');
}
