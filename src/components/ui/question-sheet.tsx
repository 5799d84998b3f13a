import type { ReactNode } from 'react';
import type { OpenQuestion } from './ask';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { useColor } from './colors';
import { Icon } from './icon';
import { Detail, Text } from './text';
import { useHardwareBack } from './use-hardware-back';

export function QuestionSheet({ question }: { question: OpenQuestion }): ReactNode {
  const { title, message, choices, cancelLabel, answer } = question;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const page = useColor('page');
  useHardwareBack(true, () => answer(null));

  return (
    <View role="dialog" aria-modal aria-label={title} collapsable={false} className="absolute inset-0" onAccessibilityEscape={() => answer(null)}>
      <Pressable accessible={false} tabIndex={-1} className="absolute inset-0 bg-black/50" onPress={() => answer(null)} />
      <BottomSheet
        enablePanDownToClose
        topInset={top + 48}
        handleComponent={null}
        backgroundComponent={null}
        animationConfigs={{ duration: 180 }}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        style={{ backgroundColor: page, borderTopLeftRadius: 16, borderTopRightRadius: 16 }}
        onClose={() => answer(null)}
      >
        <BottomSheetScrollView contentContainerStyle={{ gap: 8, padding: 16, paddingTop: 20, paddingBottom: bottom + 8 }}>
          <View className="gap-1 pb-2">
            <Text role="heading" aria-level={1} size="title" weight="bold" numberOfLines={4}>{title}</Text>
            {message ? <Text color="muted">{message}</Text> : null}
          </View>
          {choices.map(({ value, label, detail, danger, selected }) => (
            <Pressable key={JSON.stringify(value)} role="button" className="min-h-14 flex-row items-center gap-3 rounded-xl bg-card px-4 py-2 active:opacity-60" onPress={() => answer(value)}>
              <View className="flex-1">
                <Text weight="medium" color={danger ? 'overdue' : 'ink'} numberOfLines={3}>{label}</Text>
                {detail ? <Detail>{detail}</Detail> : null}
              </View>
              {selected && <Icon glyph={Check} />}
            </Pressable>
          ))}
          <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={() => answer(null)} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
