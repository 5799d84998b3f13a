import type { ReactNode } from 'react';
import type { Backup } from '../backup/open-backup';
import type { RestoreMode } from '../backup/restore-backup';
import type { Tables } from '../backup/tables';
import type { Job } from '../use-job';
import type { Line } from './summary-card';
import type { Repository } from '@/lib/database/repository';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirm } from '@/components/ui/ask';
import { Button } from '@/components/ui/button';
import { Detail } from '@/components/ui/text';
import { deleteUnusedFiles } from '@/lib/database/unused-files';
import { saveFile } from '@/lib/device/files';
import { t as translate } from '@/lib/i18n';
import { formatNumber } from '@/lib/numbers';
import { useFormat } from '@/lib/preferences/store';
import { restoreBackup } from '../backup/restore-backup';
import { EXPORTED, photosIn, readTables } from '../backup/tables';
import { SummaryCard } from './summary-card';

/** `summary` is worded late, since a restore may change the language. */
export type ImportStepProps = { job: Job; onDone: (summary: () => Line[]) => void };

function contentsOf(tables: Tables): Line[] {
  return [...EXPORTED.map((table): Line => [translate(`transfer.tables.${table}`), formatNumber(tables[table].length)]), [translate('transfer.photos'), formatNumber(photosIn(tables).size)]];
}

function countOf(tables: Tables): number {
  return EXPORTED.reduce((sum, table) => sum + tables[table].length, 0);
}

async function mayReplace(repository: Repository): Promise<boolean> {
  const stored = await readTables(repository);
  const contents = contentsOf(stored).map(([label, value]) => translate('transfer.labelled', { label, value })).join('\n');
  return stored.cars.length === 0 || confirm({ title: translate('transfer.replaceTitle'), message: `${translate('transfer.replaceMessage')}\n${contents}`, action: translate('transfer.replaceAction'), danger: true });
}

/** Shows what a backup holds, and restores it. */
export function BackupImport({ backup, isEmpty, job, onDone }: ImportStepProps & { backup: Backup; isEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // With no car to lose, Replace all leads, since only it brings the units and the currency.
  const modes: RestoreMode[] = isEmpty ? ['replace', 'merge'] : ['merge', 'replace'];

  const restore = (mode: RestoreMode): void => job.run(async (repository, progress) => {
    if (mode === 'replace' && !await mayReplace(repository))
      return;
    const added = await restoreBackup(repository, backup, mode, { save: saveFile, deleteUnused: paths => deleteUnusedFiles(repository, paths) }, progress);
    const skipped = countOf(backup.tables) - countOf(added);
    onDone(() => [...contentsOf(added), ...skipped > 0 ? [[translate('transfer.skipped'), formatNumber(skipped)] satisfies Line] : []]);
  });

  return (
    <>
      <SummaryCard title={t('transfer.backupOf', { day: format.fullDay(backup.exportedAt) })} lines={contentsOf(backup.tables)} />
      {modes.map((mode, index) => (
        <View key={mode} className="gap-2">
          <Button variant={index === 0 ? 'primary' : (isEmpty ? 'outline' : 'danger')} label={t(`transfer.${mode}`)} disabled={job.busy} onPress={() => restore(mode)} />
          <Detail>{t(`transfer.${mode}Hint${isEmpty ? 'Empty' : ''}`)}</Detail>
        </View>
      ))}
    </>
  );
}
