import type { ReactNode } from 'react';
import type { LogbookProps } from '@/components/with-logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui/row';
import { Detail } from '@/components/ui/text';
import { outlooksOf } from '@/features/reminders/outlook';
import { describeInterval, describeLeft } from '@/features/reminders/wording';
import { latestOdometerKm } from '@/lib/database/readings';
import { sumMoney } from '@/lib/money';
import { useFormat } from '@/lib/preferences/store';
import { useToday } from '@/lib/use-today';
import { usualInterval } from '../intervals';
import { ITEM_GLYPHS } from '../item-glyphs';
import { isReminderFor, itemName } from '../items';
import { describeLastDone, lastDoneOf } from '../last-done';

/** One item at a glance: when it was last done, how often, for how much, and when it is next due. */
export function ItemCard({ logbook, records }: LogbookProps & { records: readonly Maintenance[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const last = records.at(-1)!;
  const interval = describeInterval(usualInterval(records, format.units.distance), format);
  const next = outlooksOf(logbook, today).find(({ reminder }) => isReminderFor(last, reminder));
  return (
    <View className="mt-3 rounded-xl bg-card px-3 py-1">
      <Row glyph={ITEM_GLYPHS[last.itemType]} title={itemName(last)} value={format.money(sumMoney(records, record => record.cost))}>
        <Detail color="ink">{describeLastDone(lastDoneOf(last, logbook.reminders), today, latestOdometerKm(logbook), format)}</Detail>
        {interval ? <Detail>{t('maintenance.usually', { interval })}</Detail> : null}
        <Detail color={next?.status === 'due' || next?.status === 'overdue' ? next.status : 'muted'}>
          {next ? t('maintenance.next', { status: t(`reminders.status.${next.status}`), left: describeLeft(next, format) }) : t('maintenance.noReminder')}
        </Detail>
      </Row>
    </View>
  );
}
