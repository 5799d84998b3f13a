import type { UseQueryResult } from '@tanstack/react-query';
import type { Repository } from '@/lib/database/repository';
import { useQuery } from '@tanstack/react-query';
import { closeRepository, getRepository } from '@/lib/database/connection';
import { deviceLanguage } from '@/lib/device/language';
import { UserError } from '@/lib/errors';
import { i18n, t } from '@/lib/i18n';
import { loadPreferences } from '@/lib/preferences/store';
import { logbookQuery, queryClient, refreshQueries } from '@/lib/queries';

/** Everything that the first screen needs, and nothing else. */
async function startUp(): Promise<Repository> {
  // Until the settings are read, a failure speaks the phone's language.
  await i18n.changeLanguage(deviceLanguage());
  try {
    // Named before the wait, so that its modules are evaluated while the database opens.
    const { launchCarId } = await getRepository().then(loadPreferences);
    const repository = await getRepository();
    // Not waited for: the car's screen mounts while SQLite reads.
    if (launchCarId !== null)
      void queryClient.prefetchQuery(logbookQuery(launchCarId));
    repository.subscribe((change) => {
      refreshQueries(change);
      // Deleting a car can reset the launch car.
      if (change.tables.has('settings') || change.tables.has('cars'))
        void loadPreferences(repository);
    });
    return repository;
  }
  catch (error) {
    await closeRepository().catch(() => {});
    throw String(error).includes('NoModificationAllowedError') ? new UserError(t('errors.otherTab')) : error;
  }
}

export function useStartUp(): UseQueryResult<Repository> {
  return useQuery({ queryKey: ['start-up'], queryFn: startUp, retryOnMount: false });
}
