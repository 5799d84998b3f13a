import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ScreenListProps<T> = FlashListProps<T> & {
  /** Room to leave at the end, above the home bar. */
  footroom?: number;
};

/** A screen's content as a virtualised list. It stays at the top when an item is added there. */
export function ScreenList<T extends { kind: string }>({ footroom = 24, ...props }: ScreenListProps<T>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <FlashList drawDistance={250} getItemType={item => item.kind} contentContainerStyle={{ paddingBottom: bottom + footroom }} maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
