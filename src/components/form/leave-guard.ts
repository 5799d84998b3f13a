import type { RecordForm } from './use-record-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { holdScreen } from '@/lib/device/ways-out';
import { goBack } from '@/lib/navigation';
import { confirm, useQuestion } from '../ui/ask';
import { useFormValue } from './use-record-form';

/**
 * Asks before Back, a swipe or a link throws away what was typed. A save under way leaves by itself.
 * As a hook it would draw the form again at the first keystroke, and twice on Save.
 */
export function LeaveGuard<V>({ form }: { form: RecordForm<V> }): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const untouched = useStore(form.status, status => status.untouched);
  const working = useStore(form.status, status => status.phase === 'working');
  const changed = useFormValue(form, values => JSON.stringify(values) !== JSON.stringify(untouched));

  useEffect(() => (changed ? holdScreen(goBack) : undefined), [changed]);
  // A form that goes all the same takes its open question with it.
  useEffect(() => () => {
    if (form.status.getState().phase !== 'finished')
      useQuestion.getState().open?.answer(null);
  }, [form]);
  usePreventRemove(changed || working, ({ data }) => {
    const { phase } = form.status.getState();
    if (phase === 'finished')
      navigation.dispatch(data.action);
    if (phase !== 'editing')
      return;
    void confirm({ title: t('form.leaveTitle'), action: t('form.leaveDiscard'), danger: true, cancelLabel: t('form.leaveStay') })
      .then(discard => discard && navigation.dispatch(data.action));
  });
  return null;
}
