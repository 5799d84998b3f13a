import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Detail, Text } from '@/components/ui/text';

export type Figure = { label: string; value: string };

/** Small labelled figures, two to a line. */
export function FigureGrid({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {figures.map(({ label, value }) => (
        <View key={label} className="min-w-1/2 pr-2">
          <Detail>{label}</Detail>
          <Text weight="medium">{value}</Text>
        </View>
      ))}
    </View>
  );
}
