import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILLS = { ink: 'bg-ink', good: 'bg-good', due: 'bg-due', overdue: 'bg-overdue' };

/** Decoration: the text beside it says the same. `share` runs from 0 to 1. */
export function ProgressBar({ share, color }: { share: number; color: keyof typeof FILLS }): ReactNode {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-ink/10">
      <View className={`h-full rounded-full ${FILLS[color]}`} style={{ width: `${Math.round(share * 100)}%` }} />
    </View>
  );
}
