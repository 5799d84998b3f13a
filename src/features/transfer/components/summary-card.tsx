import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

export type Line = [label: string, value: string];

export function SummaryCard({ title, lines }: { title: string; lines: readonly Line[] }): ReactNode {
  return (
    <Section title={title}>
      <View className="gap-2 rounded-xl bg-card p-4">
        {lines.map(([label, value]) => (
          <View key={label} className="flex-row flex-wrap justify-between gap-x-4">
            <Text color="muted">{label}</Text>
            <Text weight="medium" className="shrink">{value}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
