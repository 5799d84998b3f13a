import type { ReactNode } from 'react';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { shareFile } from '@/lib/device/exchange';
import { readFile } from '@/lib/device/files';
import { writeBackup } from './backup/write-backup';
import { JobStatus } from './components/job-status';
import { datedName } from './export-name';
import { useJob } from './use-job';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const job = useJob();
  const [missing, setMissing] = useState(0);
  const backUp = (): void => job.run(async (repository, progress) => {
    const count = await shareFile(datedName('backup'), 'zip', write => writeBackup(repository, readFile, write, progress));
    setMissing(count);
    if (count > 0)
      AccessibilityInfo.announceForAccessibility(t('transfer.photosLeftOut', { count }));
  });
  return (
    <Screen title={t('settings.backUp')}>
      <ScreenBody>
        <Text color="muted">{t('transfer.backupHint')}</Text>
        <Button glyph={Share} label={t('transfer.backUp')} disabled={job.busy} onPress={backUp} />
        <JobStatus job={job} />
        {missing > 0 && <Text role="alert" color="due">{t('transfer.photosLeftOut', { count: missing })}</Text>}
      </ScreenBody>
    </Screen>
  );
}
