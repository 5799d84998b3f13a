import type { Repository } from '@/lib/database/repository';
import { closeRepository, getRepository } from '@/lib/database/connection';
import { deviceLanguage } from '@/lib/device/language';
import { UserError } from '@/lib/errors';
import { i18n, t } from '@/lib/i18n';
import { loadPreferences, usePreferences } from '@/lib/preferences/store';
import { logbookQuery, queryClient, refreshQueries } from '@/lib/queries';

/** Everything that the first screen needs, and nothing else. */
export async function startUp(): Promise<Repository> {
  // Until the settings are read, a failure speaks the phone's language.
  await i18n.changeLanguage(deviceLanguage());
  try {
    const repository = await getRepository();
    await loadPreferences(repository);
    // Read while the navigator mounts.
    const { launchCarId } = usePreferences.getState().settings;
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
