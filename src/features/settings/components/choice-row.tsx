import type { ReactNode } from 'react';
import type { Option } from '@/components/ui/chip';
import type { Glyph } from '@/components/ui/icon';
import type { Settings } from '@/lib/records/settings';
import { attempt } from '@/components/attempt';
import { ask } from '@/components/ui/ask';
import { Row } from '@/components/ui/row';
import { usePreferences } from '@/lib/preferences/store';
import { SETTINGS_ID } from '@/lib/records/settings';

type ChoiceRowProps<K extends keyof Settings> = { column: K; glyph: Glyph; title: string; message?: string; options: readonly Option<Settings[K]>[] };

/** Shows one setting, and offers its options in a sheet. */
export function ChoiceRow<K extends keyof Settings>({ column, glyph, title, message, options }: ChoiceRowProps<K>): ReactNode {
  const current = usePreferences(({ settings }) => settings[column]);

  const choose = (): void => attempt(async (repository) => {
    // Chosen by position, since null is both "None" and a dismissed sheet.
    const index = await ask({ title, message, choices: options.map(({ value, label }, position) => ({ value: position, label, selected: value === current })) });
    if (index !== null)
      await repository.update('settings', SETTINGS_ID, { [column]: options[index]!.value });
  });

  return <Row glyph={glyph} title={title} value={options.find(option => option.value === current)?.label} chevron onPress={choose} />;
}
