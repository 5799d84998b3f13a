import type { ReactNode } from 'react';
import type { FillUpValues } from '../fill-up-values';
import type { Preview } from '../preview';
import type { RecordForm } from '@/components/form/use-record-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToggleField } from '@/components/form/choice-fields';
import { FieldPair } from '@/components/form/field-pair';
import { DistanceField } from '@/components/form/unit-fields';
import { Chip } from '@/components/ui/chip';
import { Detail } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/text-scale';
import { entryOf } from '@/lib/number-entry';
import { useFormat } from '@/lib/preferences/store';
import { nameFillUp } from '../odometer-order';

type OdometerFieldsProps = { form: RecordForm<FillUpValues>; byTrip: boolean; preview: Preview };

/** The reading, its neighbours, and what it makes of this tank. */
export function OdometerFields({ form, byTrip, preview }: OdometerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stacked = useLargeText();
  const { place: { previous, next }, odometerKm, sinceKm, litresPer100Km, doubt } = preview;
  const outcome = sinceKm === null
    ? []
    : [byTrip ? format.distance(odometerKm!) : `+${format.distance(sinceKm)}`, ...litresPer100Km === null ? [] : [format.consumption(litresPer100Km)]];

  function switchMode(): void {
    form.set('byTrip', !byTrip);
    // A number that made no sense this way was meant the other way, and stays.
    if (sinceKm !== null)
      form.set('odometerKm', entryOf(byTrip ? odometerKm : sinceKm, format.units.distance));
    form.focus('odometerKm');
  }

  return (
    <View className="gap-1">
      <FieldPair>
        <DistanceField form={form} name="odometerKm" label={t(byTrip ? 'fillUps.trip' : 'common.odometer')} />
        <View className={stacked ? '' : 'mt-6'}><ToggleField form={form} name="isFull" label={t('fillUps.full')} /></View>
      </FieldPair>
      {(previous || next || byTrip) && (
        <View className={stacked ? 'items-start' : '-mb-2 flex-row items-center gap-2'}>
          <View className={stacked ? 'w-full' : 'flex-1'}>
            {previous && <Detail>{t('fillUps.previous', nameFillUp(previous, format))}</Detail>}
            {next && <Detail>{t('fillUps.next', nameFillUp(next, format))}</Detail>}
            {outcome.length > 0 && <Detail color={doubt === null || doubt === 'highPrice' ? 'ink' : 'due'} weight="medium">{outcome.join(' · ')}</Detail>}
          </View>
          {(previous || byTrip) && <Chip label={t(byTrip ? 'fillUps.useOdometer' : 'fillUps.useTrip')} onPress={switchMode} />}
        </View>
      )}
    </View>
  );
}
