import type { ReactNode } from 'react';
import type { Table } from '@/lib/records/tables';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { shareFile } from '@/lib/device/exchange';
import { EXPORTED, nameOf, tableToCsv } from './backup/tables';
import { writeCsvSet } from './backup/write-backup';
import { JobStatus } from './components/job-status';
import { datedName } from './export-name';
import { useJob } from './use-job';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const job = useJob();
  const shareAll = (): void => job.run(repository => shareFile(datedName('csv'), 'zip', write => writeCsvSet(repository, write)));
  const shareOne = (table: Table): void => job.run(repository => shareFile(nameOf(table), 'csv', async write => write(tableToCsv(table, await repository.list(table)))));
  return (
    <Screen title={t('settings.exportCsv')}>
      <ScreenBody>
        <Text color="muted">{t('transfer.exportHint')}</Text>
        <Button glyph={Share} label={t('transfer.exportAll')} onPress={shareAll} />
        <RowGroup title={t('transfer.exportOne')}>
          {EXPORTED.map(table => <Row key={table} glyph={FileSpreadsheet} title={t(`transfer.tables.${table}`)} value={`${nameOf(table)}.csv`} chevron onPress={() => shareOne(table)} />)}
        </RowGroup>
        <JobStatus job={job} />
      </ScreenBody>
    </Screen>
  );
}
