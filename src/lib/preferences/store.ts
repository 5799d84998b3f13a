import type { Repository } from '../database/repository';
import type { Format } from '../format';
import type { Settings } from '../records/settings';
import { create } from 'zustand';
import { SCHEMA_VERSION } from '../database/migrations';
import { cacheLaunchCar } from '../device/launch-cache';
import { createFormat } from '../format';
import { i18n } from '../i18n';
import { parseRow } from '../records/tables';

type Preferences = { settings: Settings; format: Format };

function preferencesOf(settings: Settings): Preferences {
  return { settings, format: createFormat(settings) };
}

/** A copy of the settings row for screens. Write to the row, never here. */
export const usePreferences = create<Preferences>(() => preferencesOf(parseRow('settings', { schemaVersion: SCHEMA_VERSION })));

export function useFormat(): Format {
  return usePreferences(preferences => preferences.format);
}

export async function loadPreferences(repository: Repository): Promise<Settings> {
  const settings = await repository.settings();
  if (i18n.language !== settings.language)
    await i18n.changeLanguage(settings.language);
  usePreferences.setState(preferencesOf(settings));
  cacheLaunchCar(settings.launchCarId);
  return settings;
}
