import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from './section';

export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return <Section title={title}><View className="rounded-xl bg-card px-3 py-1">{children}</View></Section>;
}
