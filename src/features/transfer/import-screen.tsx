import type { ReactNode } from 'react';
import type { Backup } from './backup/open-backup';
import type { Line } from './components/summary-card';
import type { ImportDraft } from './plain-csv/draft';
import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { pickFiles } from '@/lib/device/exchange';
import { routes } from '@/lib/routes';
import { BackupImport } from './components/backup-import';
import { JobStatus } from './components/job-status';
import { PlainImport } from './components/plain-import';
import { SummaryCard } from './components/summary-card';
import { openFiles } from './open-files';
import { draftImport } from './plain-csv/draft';
import { useJob } from './use-job';

type Step = { kind: 'start' } | { kind: 'backup'; backup: Backup; isEmpty: boolean } | { kind: 'plain'; draft: ImportDraft } | { kind: 'done'; summary: () => Line[] };

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const job = useJob();
  const [step, setStep] = useState<Step>({ kind: 'start' });
  const onDone = (summary: () => Line[]): void => setStep({ kind: 'done', summary });

  const pick = (): void => job.run(async (repository, progress) => {
    const sources = await pickFiles();
    if (sources.length === 0)
      return;
    setStep({ kind: 'start' });
    await progress(0);
    const opened = await openFiles(sources, progress);
    if (opened.kind === 'backup')
      setStep({ ...opened, isEmpty: (await repository.list('cars')).length === 0 });
    else
      setStep({ kind: 'plain', draft: await draftImport(repository, { files: opened, answers: {} }, progress) });
  });

  return (
    <Screen title={t('transfer.importTitle')}>
      <ScreenBody>
        <JobStatus job={job} />
        {step.kind === 'start' && <Text color="muted">{t('transfer.importHint')}</Text>}
        {step.kind === 'backup' && <BackupImport backup={step.backup} isEmpty={step.isEmpty} job={job} onDone={onDone} />}
        {step.kind === 'plain' && <PlainImport draft={step.draft} onDraft={draft => setStep({ kind: 'plain', draft })} job={job} onDone={onDone} />}
        {step.kind === 'done' && <SummaryCard title={t('transfer.imported')} lines={step.summary()} />}
        {step.kind === 'done' && <Button label={t('common.toGarage')} onPress={() => router.dismissTo(routes.garage)} />}
        <Button variant={step.kind === 'start' ? 'primary' : 'plain'} glyph={FolderOpen} label={t(step.kind === 'start' ? 'transfer.choose' : 'transfer.chooseAnother')} disabled={job.busy} onPress={pick} />
      </ScreenBody>
    </Screen>
  );
}
