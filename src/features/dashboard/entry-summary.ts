import type { Entry } from './timeline';
import type { Glyph } from '@/components/ui/icon';
import type { Repository } from '@/lib/database/repository';
import type { Format } from '@/lib/format';
import Fuel from 'lucide-react-native/icons/fuel';
import { askToDeleteExtra } from '@/features/extras/delete-extra';
import { EXTRA_GLYPHS } from '@/features/extras/extra-glyphs';
import { askToDeleteFillUp } from '@/features/fill-ups/delete-fill-up';
import { askToDeleteMaintenance } from '@/features/maintenance/delete-maintenance';
import { ITEM_GLYPHS } from '@/features/maintenance/item-glyphs';
import { itemName } from '@/features/maintenance/items';
import { t } from '@/lib/i18n';
import { routes } from '@/lib/routes';

type Verdict = { text: string; color: 'muted' | 'good' | 'due' };

/** What a timeline row shows and does, whatever its kind. */
export type EntrySummary = {
  glyph: Glyph;
  title: string;
  amount: number;
  note: string | null;
  verdict?: Verdict;
  route: string;
  askToDelete: (repository: Repository) => Promise<boolean>;
};

/** A smaller difference from the average is noise from where the pump cut off. */
const NOTABLE_PERCENT = 3;

function verdictOn({ outcome, average }: Extract<Entry, { kind: 'fuel' }>, format: Format): Verdict {
  if (typeof outcome === 'string')
    return { text: t(`dashboard.noTank.${outcome}`), color: 'muted' };
  const percent = Math.round((outcome.litresPer100Km / average! - 1) * 100);
  const words = { consumption: format.consumption(outcome.litresPer100Km), percent: Math.abs(percent) };
  if (Math.abs(percent) < NOTABLE_PERCENT)
    return { text: t('dashboard.tank.usual', words), color: 'muted' };
  return percent < 0 ? { text: t('dashboard.tank.better', words), color: 'good' } : { text: t('dashboard.tank.worse', words), color: 'due' };
}

export function summarise(entry: Entry, format: Format): EntrySummary {
  const { carId, id } = entry.record;
  switch (entry.kind) {
    case 'fuel':
      return {
        glyph: Fuel,
        title: format.volume(entry.record.litres),
        amount: entry.record.totalCost,
        note: entry.record.note,
        verdict: verdictOn(entry, format),
        route: routes.fillUp(carId, id),
        askToDelete: repository => askToDeleteFillUp(repository, entry.record),
      };
    case 'maintenance':
      return {
        glyph: ITEM_GLYPHS[entry.record.itemType],
        title: itemName(entry.record),
        amount: entry.record.cost,
        note: entry.record.shop ?? entry.record.notes,
        route: routes.maintenance(carId, id),
        askToDelete: repository => askToDeleteMaintenance(repository, entry.record),
      };
    case 'extras':
      return {
        glyph: EXTRA_GLYPHS[entry.record.category],
        title: t(`extras.categories.${entry.record.category}`),
        amount: entry.record.amount,
        note: entry.record.note,
        route: routes.extra(carId, id),
        askToDelete: repository => askToDeleteExtra(repository, entry.record),
      };
  }
}
