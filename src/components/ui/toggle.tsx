import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

type ToggleProps = { label: string; value: boolean; onChange: (value: boolean) => void };

/** A switch whose label is part of its touch target. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  return (
    <Pressable role="switch" aria-checked={value} className="min-h-12 flex-row items-center justify-between gap-3 py-1 active:opacity-60" onPress={() => onChange(!value)}>
      <Text className="shrink">{label}</Text>
      <View className={`h-7 w-12 justify-center rounded-full border-2 px-0.5 ${value ? 'items-end border-ink bg-ink' : 'items-start border-muted'}`}>
        <View className={`size-5 rounded-full ${value ? 'bg-page' : 'bg-muted'}`} />
      </View>
    </Pressable>
  );
}
