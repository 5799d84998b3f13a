import type { ReactNode } from 'react';
import type { FillUpValues } from '../fill-up-values';
import type { Preview } from '../preview';
import type { RecordForm } from '@/components/form/use-record-form';
import type { FillUp } from '@/lib/records/fill-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToggleField } from '@/components/form/choice-fields';
import { NumberField } from '@/components/form/number-field';
import { Chip } from '@/components/ui/chip';
import { Detail } from '@/components/ui/text';
import { entryOf } from '@/lib/number-entry';
import { useFormat } from '@/lib/preferences/store';

type OdometerFieldsProps = { form: RecordForm<FillUpValues>; byTrip: boolean; preview: Preview };

/** The reading, its neighbours, and what it makes of this tank. */
export function OdometerFields({ form, byTrip, preview }: OdometerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { place: { previous, next }, odometerKm, sinceKm, litresPer100Km } = preview;
  const about = (other: FillUp): { reading: string; day: string } => ({ reading: format.distance(other.odometerKm), day: format.day(other.date) });
  const outcome = sinceKm === null
    ? []
    : [byTrip ? format.distance(odometerKm!) : `+${format.distance(sinceKm)}`, ...litresPer100Km === null ? [] : [format.consumption(litresPer100Km)]];

  function switchMode(): void {
    form.set('byTrip', !byTrip);
    form.set('odometerKm', entryOf(sinceKm && (byTrip ? odometerKm : sinceKm), format.units.distance));
    form.focus('odometerKm');
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-3">
        <NumberField form={form} name="odometerKm" label={t(byTrip ? 'fillUps.trip' : 'common.odometer')} unit={format.labels.distance} measure={format.units.distance} className="flex-1" />
        <ToggleField form={form} name="isFull" label={t('fillUps.full')} className="mt-6 flex-1" />
      </View>
      {(previous || next || byTrip) && (
        <View className="-mb-2 flex-row items-center gap-2">
          <View className="flex-1">
            {previous && <Detail>{t('fillUps.previous', about(previous))}</Detail>}
            {next && <Detail>{t('fillUps.next', about(next))}</Detail>}
            {outcome.length > 0 && <Detail color="ink" weight="medium">{outcome.join(' · ')}</Detail>}
          </View>
          {(previous || byTrip) && <Chip label={t(byTrip ? 'fillUps.useOdometer' : 'fillUps.useTrip')} onPress={switchMode} />}
        </View>
      )}
    </View>
  );
}
