import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

const TINTS = { ink: 'bg-ink/10', good: 'bg-good/10', due: 'bg-due/10', overdue: 'bg-overdue/10' };

export function Badge({ label, color }: { label: string; color: keyof typeof TINTS }): ReactNode {
  return (
    <View className={`self-start rounded-full px-2.5 py-0.5 ${TINTS[color]}`}>
      <Text size="detail" weight="medium" color={color}>{label}</Text>
    </View>
  );
}
