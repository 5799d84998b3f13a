import type { ReactNode } from 'react';
import type { FormAction, RecordForm } from './use-record-form';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, IconButton } from '../ui/button';
import { Screen } from '../ui/screen';
import { Detail } from '../ui/text';
import { LeaveGuard } from './leave-guard';
import { useFirstFocus } from './use-first-focus';
import { inputAfter } from './use-form-field';

type FormScreenProps<V> = {
  form: RecordForm<V>;
  title: string;
  onSave: FormAction<V>;
  saveLabel?: string;
  /** Puts Delete in the header. It does its own asking. */
  onDelete?: FormAction<V>;
  firstFocus?: keyof V & string;
  children: ReactNode;
};

/** Room under the caret for the rest of its field and two lines of error or hint. */
const FIELD_FOOT = 64;

function SaveBar<V>({ form, onSave, saveLabel }: Pick<FormScreenProps<V>, 'form' | 'onSave' | 'saveLabel'>): ReactNode {
  const { t } = useTranslation();
  const { failure, focused } = useStore(form.status);
  return (
    <>
      {failure ? <Detail role="alert" color="overdue">{failure}</Detail> : null}
      <View className="flex-row gap-3">
        {/* The iOS number pads have no return key. Next keeps its place, so a last tap on it cannot hit Save. */}
        {focused !== null && [...form.fields.values()].filter(Boolean).length > 1 && (
          <Button variant="outline" label={t('common.next')} className="grow" disabled={!inputAfter(form, focused)} onPress={() => inputAfter(form, focused)?.focus()} />
        )}
        <Button label={saveLabel ?? t('common.save')} className="grow-3" onPress={() => form.run(onSave)} />
      </View>
    </>
  );
}

/** Scrolling fields over a Save bar that rides above the keyboard. */
export function FormScreen<V>({ form, title, onSave, saveLabel, onDelete, firstFocus, children }: FormScreenProps<V>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(64);
  useFirstFocus(form, firstFocus);
  return (
    <Screen title={title} actions={onDelete && <IconButton label={t('common.delete')} glyph={Trash} onPress={() => form.run(onDelete)} />}>
      <LeaveGuard form={form} />
      {/* The default mode only pads, and Android will not drag a form that fits the screen without its padding. */}
      <KeyboardAwareScrollView mode="layout" bottomOffset={barHeight - bottom + FIELD_FOOT} keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
        <View className="gap-4 px-4 pt-1 pb-6">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View className="gap-2 border-t border-line bg-page px-4 pt-2" style={{ paddingBottom: bottom + 8 }} onLayout={event => setBarHeight(event.nativeEvent.layout.height)}>
          <SaveBar form={form} onSave={onSave} saveLabel={saveLabel} />
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}
