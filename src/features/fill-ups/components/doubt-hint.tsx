import type { ReactNode } from 'react';
import type { FillUpValues } from '../fill-up-values';
import type { Doubt } from '../preview';
import type { RecordForm } from '@/components/form/use-record-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToggleField } from '@/components/form/choice-fields';
import { Chip } from '@/components/ui/chip';
import { Detail } from '@/components/ui/text';

/** Says what looks off, with the one tap that would explain it. */
export function DoubtHint({ form, doubt }: { form: RecordForm<FillUpValues>; doubt: Doubt }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="rounded-lg bg-due/10 px-3 pt-2">
      <Detail color="due">{t(`fillUps.doubts.${doubt}`)}</Detail>
      {doubt === 'farFromStart'
        ? <ToggleField form={form} name="startHere" label={t('fillUps.startHere')} />
        : (
            <View className="flex-row flex-wrap gap-x-2">
              <Chip label={t('fillUps.fixMissed')} onPress={() => form.set('missedPrevious', true)} />
              {doubt !== 'longGap' && <Chip label={t('fillUps.fixPartial')} onPress={() => form.set('isFull', false)} />}
            </View>
          )}
    </View>
  );
}
