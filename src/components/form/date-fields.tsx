import type { ReactNode } from 'react';
import type { FieldProps } from './use-form-field';
import type { Day, Moment } from '@/lib/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayOf, localDate, now, timeOf, toMoment } from '@/lib/dates';
import { DatePicker } from '@/lib/device/date-picker';
import { useFormat } from '@/lib/preferences/store';
import { Button, IconButton } from '../ui/button';
import { Text } from '../ui/text';
import { FieldFrame } from './field-frame';
import { FieldPair } from './field-pair';
import { useFormField } from './use-form-field';

const BOX = 'min-h-12 justify-center rounded-lg border border-line px-3';

function DayPicker(props: { label: string; value: Day; onChange: (day: Day) => void }): ReactNode {
  const format = useFormat();
  return <DatePicker {...props} mode="date" className={BOX}><Text>{format.day(props.value)}</Text></DatePicker>;
}

/** A record's day and time. Changing one keeps the other. */
export function MomentField<V>({ form, name, label }: FieldProps<V, Moment>): ReactNode {
  const { t } = useTranslation();
  const { value, set, error } = useFormField<V, Moment>(form, name);
  const [day, time] = [dayOf(value), timeOf(value)];

  function change(nextDay: Day, nextTime: string): void {
    if (nextDay !== day || nextTime !== time)
      set(toMoment(new Date(localDate(nextDay, nextTime).setSeconds(nextTime === time ? new Date(value).getSeconds() : 0))));
  }

  return (
    <FieldFrame label={label} error={error}>
      <FieldPair>
        <DayPicker label={label} value={day} onChange={next => change(next, time)} />
        <DatePicker mode="time" label={t('common.time')} value={time} className={BOX} onChange={next => change(day, next)}><Text>{time}</Text></DatePicker>
      </FieldPair>
    </FieldFrame>
  );
}

/** A calendar day that may be left empty. */
export function DayField<V>({ form, name, label }: FieldProps<V, Day | null>): ReactNode {
  const { t } = useTranslation();
  const { value, set, error } = useFormField<V, Day | null>(form, name);
  return (
    <FieldFrame label={label} error={error}>
      {value === null
        ? <Button variant="outline" glyph={Calendar} label={t('form.addDate')} onPress={() => set(dayOf(now()))} />
        : (
            <View className="flex-row items-center gap-1">
              <View className="flex-1"><DayPicker label={label} value={value} onChange={set} /></View>
              <IconButton label={t('form.clearDate')} glyph={X} onPress={() => set(null)} />
            </View>
          )}
    </FieldFrame>
  );
}
