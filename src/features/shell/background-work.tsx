import type { ReactNode } from 'react';
import type { Repository } from '@/lib/database/repository';
import { useEffect } from 'react';
import { useAlertService } from '@/features/reminders/use-alert-service';
import { sweepFiles } from '@/lib/database/unused-files';
import { clearExchangedFiles } from '@/lib/device/exchange';

/** Mounted once the first screen has shown. */
export function BackgroundWork({ repository }: { repository: Repository }): ReactNode {
  useAlertService(repository);
  useEffect(() => {
    // A sweep that fails is tried again at the next launch.
    void Promise.allSettled([sweepFiles(repository), clearExchangedFiles()]);
  }, [repository]);
  return null;
}
