import type { ReactNode } from 'react';
import type { LogbookProps } from '@/components/with-logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyCard } from '@/components/ui/empty-card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { compareRecords } from '@/lib/database/logbook';
import { goTo } from '@/lib/navigation';
import { useFormat } from '@/lib/preferences/store';
import { routes } from '@/lib/routes';
import { ItemCard } from './components/item-card';
import { recordsByItem } from './items';

const FOLDED = 2;

type Line = { key: string } & ({ kind: 'item'; records: readonly Maintenance[] } | { kind: 'record'; record: Maintenance } | { kind: 'more'; item: string; total: number });

/** The most recently serviced item first, each with its latest records, or all of them if it is unfolded. */
function linesOf(maintenance: readonly Maintenance[], unfolded: readonly string[]): Line[] {
  return [...recordsByItem(maintenance)].sort(([, a], [, b]) => compareRecords(b.at(-1)!, a.at(-1)!)).flatMap(([item, records]): Line[] => {
    const shown = records.slice(unfolded.includes(item) ? 0 : -FOLDED).reverse();
    return [
      { kind: 'item', key: `item ${item}`, records },
      ...shown.map((record): Line => ({ kind: 'record', key: record.id, record })),
      ...shown.length < records.length ? [{ kind: 'more', key: `more ${item}`, item, total: records.length } as const] : [],
    ];
  });
}

function RecordRow({ record }: { record: Maintenance }): ReactNode {
  const format = useFormat();
  const detail = [record.odometerKm && format.distance(record.odometerKm), record.shop].filter(Boolean).join(' · ');
  return <Row title={format.day(record.date)} detail={detail} value={format.money(record.cost)} chevron className="px-3" onPress={() => goTo(routes.maintenance(record.carId, record.id))} />;
}

export function ServiceHistoryScreen({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const lines = useMemo(() => linesOf(logbook.maintenance, unfolded), [logbook.maintenance, unfolded]);
  const add = (): void => goTo(routes.maintenance(logbook.car.id));
  return (
    <Screen title={t('dashboard.serviceHistory')} subtitle={logbook.car.name} actions={<IconButton label={t('maintenance.add')} glyph={Plus} onPress={add} />}>
      <ScreenList
        data={lines}
        keyExtractor={line => line.key}
        ListEmptyComponent={<View className="p-4"><EmptyCard glyph={Wrench} title={t('maintenance.empty')} hint={t('maintenance.emptyHint')} onPress={add} /></View>}
        renderItem={({ item: line }) => (
          <View className="px-4">
            {line.kind === 'item' && <ItemCard logbook={logbook} records={line.records} />}
            {line.kind === 'record' && <RecordRow record={line.record} />}
            {line.kind === 'more' && <Button variant="plain" label={t('maintenance.showAll', { total: line.total })} onPress={() => setUnfolded([...unfolded, line.item])} />}
          </View>
        )}
      />
    </Screen>
  );
}
