import type { ReactNode } from 'react';
import type { Repository } from '@/lib/database/repository';
import { useEffect } from 'react';
import { sweepFiles } from '@/lib/database/unused-files';

/** Mounted once the first screen has shown. */
export function BackgroundWork({ repository }: { repository: Repository }): ReactNode {
  useEffect(() => {
    // A sweep that fails is tried again at the next launch.
    sweepFiles(repository).catch(() => {});
  }, [repository]);
  return null;
}
