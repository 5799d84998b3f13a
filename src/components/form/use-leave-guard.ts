import type { RecordForm } from './use-record-form';
import { useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { confirm } from '../ui/ask';

/** Asks before Back, a swipe or a link throws away what was typed. */
export function useLeaveGuard<V>(form: RecordForm<V>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changed = useStore(form.api.store, state => JSON.stringify(state.values) !== JSON.stringify(form.api.options.defaultValues));

  usePreventRemove(changed, ({ data }) => {
    if (form.status.getState().phase === 'finished') {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({ title: t('form.leaveTitle'), action: t('form.leaveDiscard'), danger: true, cancelLabel: t('form.leaveStay') })
      .then(discard => discard && navigation.dispatch(data.action));
  });
}
