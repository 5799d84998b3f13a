import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

export type Option<V> = { value: V; label: string };

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Given for one of several choices, left out for a one-tap shortcut. */
  selected?: boolean;
};

/** A pill 36 high, in a touch target 44 high. */
export function Chip({ label, onPress, selected }: ChipProps): ReactNode {
  return (
    <Pressable role={selected === undefined ? 'button' : 'radio'} aria-checked={selected} className="min-h-11 max-w-full justify-center py-1 active:opacity-60" onPress={onPress}>
      <View className={`min-h-9 min-w-11 items-center justify-center rounded-full border px-3.5 py-1 ${selected ? 'border-ink bg-ink' : 'border-line bg-page'}`}>
        <Text size="detail" weight="medium" color={selected ? 'page' : 'ink'} numberOfLines={2} className="text-center">{label}</Text>
      </View>
    </Pressable>
  );
}

type ChipGroupProps<V> = { label: string; options: readonly Option<V>[]; value: V; onChange: (value: V) => void };

export function ChipGroup<V>({ label, options, value, onChange }: ChipGroupProps<V>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-2">
      {options.map(option => <Chip key={String(option.value)} label={option.label} selected={option.value === value} onPress={() => onChange(option.value)} />)}
    </View>
  );
}
