import type { ReactNode } from 'react';
import type { IntervalValues } from '../reminder-values';
import type { RecordForm } from '@/components/form/use-record-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '@/components/form/number-field';
import { useFormat } from '@/lib/preferences/store';

export function IntervalFields<V extends IntervalValues>(props: { form: RecordForm<V> }): ReactNode {
  const form = props.form as unknown as RecordForm<IntervalValues>;
  const { t } = useTranslation();
  const { units, labels } = useFormat();
  const shared = { form, label: t('reminders.repeat'), placeholder: t('common.optional'), className: 'flex-1' };
  return (
    <View className="flex-row gap-3">
      <NumberField {...shared} name="repeatMonths" unit={t('reminders.monthsUnit')} measure={units.count} />
      <NumberField {...shared} name="repeatKm" unit={labels.distance} measure={units.distance} />
    </View>
  );
}
