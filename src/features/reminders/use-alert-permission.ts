import type { Repository } from '@/lib/database/repository';
import type { Permission } from '@/lib/device/notifications';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { attempt } from '@/components/attempt';
import { toast } from '@/components/ui/toast';
import { alertPermission, requestAlertPermission } from '@/lib/device/notifications';
import { openSystemSettings } from '@/lib/device/system-settings';
import { t } from '@/lib/i18n';
import { queryClient } from '@/lib/queries';
import { onForeground } from '@/lib/use-today';
import { syncAlerts } from './sync-alerts';

const queryKey = ['alert-permission'];

function refresh(): void {
  void queryClient.invalidateQueries({ queryKey });
}

/** Asks, if the system still allows asking. Call it after a reminder is saved, without waiting for it. */
export async function askForAlerts(repository: Repository): Promise<void> {
  try {
    if (await alertPermission() !== 'undetermined')
      return;
    await requestAlertPermission();
    refresh();
    await syncAlerts(repository);
  }
  catch {}
}

export function useAlertPermission(): { status: Permission | undefined; enable: () => void } {
  const { data: status } = useQuery({ queryKey, queryFn: alertPermission, staleTime: 0 });
  useEffect(() => onForeground(refresh), []);
  const openSettings = openSystemSettings ?? (async () => toast(t('reminders.allowInBrowser')));
  return { status, enable: () => attempt(status === 'undetermined' ? askForAlerts : openSettings) };
}
