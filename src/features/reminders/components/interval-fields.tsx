import type { ReactNode } from 'react';
import type { IntervalValues } from '../reminder-values';
import type { RecordForm } from '@/components/form/use-record-form';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '@/components/form/field-pair';
import { NumberField } from '@/components/form/number-field';
import { DistanceField } from '@/components/form/unit-fields';
import { useFormat } from '@/lib/preferences/store';

export function IntervalFields<V extends IntervalValues>(props: { form: RecordForm<V>; onTyped?: () => void }): ReactNode {
  const form = props.form as unknown as RecordForm<IntervalValues>;
  const { t } = useTranslation();
  const { units } = useFormat();
  const shared = { form, onTyped: props.onTyped, label: t('reminders.repeat'), placeholder: t('common.optional') };
  return (
    <FieldPair>
      <NumberField {...shared} name="repeatMonths" unit={t('reminders.monthsUnit')} measure={units.count} />
      <DistanceField {...shared} name="repeatKm" />
    </FieldPair>
  );
}
