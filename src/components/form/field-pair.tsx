import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../ui/text-scale';

/** Two fields side by side, or one under the other in large text. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const stacked = useLargeText();
  return (
    <View className={stacked ? 'gap-3' : 'flex-row gap-3'}>
      <View className={stacked ? '' : 'flex-1'}>{first}</View>
      <View className={stacked ? '' : 'flex-1'}>{second}</View>
    </View>
  );
}
