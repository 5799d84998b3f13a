import type { NativeStackNavigationProp } from 'expo-router';
import type { RecordForm } from './use-record-form';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Focuses a field as the form opens. A phone may ignore that mid-transition, so it is repeated at the end. */
export function useFirstFocus<V>(form: RecordForm<V>, name: (keyof V & string) | undefined): void {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  useEffect(() => {
    if (name === undefined)
      return;
    // On Android a focus taken too early holds the caret without raising the keypad.
    if (Platform.OS !== 'android')
      form.focus(name);
    return navigation.addListener('transitionEnd', ({ data }) => {
      if (data.closing || form.status.getState().focused !== null)
        return;
      // React Native counts a refused focus as taken, and would skip the second.
      form.fields.get(name)?.blur();
      form.focus(name);
    });
  }, [form, name, navigation]);
}
