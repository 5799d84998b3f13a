import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Detail, Text } from './text';

type SectionProps = { title: string; link?: { label: string; onPress: () => void }; children?: ReactNode };

export function Section({ title, link, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} size="title" weight="medium" className="shrink">{title}</Text>
        {link && (
          <Pressable role="button" className="min-h-11 min-w-11 items-end justify-center active:opacity-60" onPress={link.onPress}>
            <Detail weight="medium">{link.label}</Detail>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}
