import type { ReactNode } from 'react';
import type { FillUpValues } from '../fill-up-values';
import type { Doubt } from '../preview';
import type { RecordForm } from '@/components/form/use-record-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToggleField } from '@/components/form/choice-fields';
import { Chip } from '@/components/ui/chip';
import { Detail } from '@/components/ui/text';

type HintProps = { form: RecordForm<FillUpValues>; doubt: Doubt };

/** The fixes that change another record, and so have no field of their own in the form. */
const OFFERS = { farFromStart: 'startHere', longGapAfter: 'missedNext' } as const;

function Fixes({ form, doubt }: HintProps): ReactNode {
  const { t } = useTranslation();
  if (doubt === 'farFromStart' || doubt === 'longGapAfter')
    return <ToggleField form={form} name={OFFERS[doubt]} label={t(`fillUps.${OFFERS[doubt]}`)} />;
  // A typing slip has no fix but to type again.
  if (doubt === 'belowStart' || doubt === 'highPrice')
    return <View className="h-2" />;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip label={t('fillUps.fixMissed')} onPress={() => form.set('missedPrevious', true)} />
      {doubt !== 'longGap' && <Chip label={t('fillUps.fixPartial')} onPress={() => form.set('isFull', false)} />}
    </View>
  );
}

/** Says what looks off, with the one tap that would explain it. */
export function DoubtHint({ form, doubt }: HintProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="rounded-lg bg-due/10 px-3 pt-2">
      <Detail color="due">{t(`fillUps.doubts.${doubt}`)}</Detail>
      <Fixes form={form} doubt={doubt} />
    </View>
  );
}
