import type { ReactNode } from 'react';
import type { NumberFieldProps } from './number-field';
import { useFormat } from '@/lib/preferences/store';
import { NumberField } from './number-field';

type UnitFieldProps<V> = Omit<NumberFieldProps<V>, 'measure' | 'unit'>;

export function DistanceField<V>(props: UnitFieldProps<V>): ReactNode {
  const { units, labels } = useFormat();
  return <NumberField {...props} unit={labels.distance} measure={units.distance} />;
}

export function MoneyField<V>(props: UnitFieldProps<V>): ReactNode {
  const { units, labels } = useFormat();
  return <NumberField {...props} unit={labels.currency} measure={units.money} />;
}
