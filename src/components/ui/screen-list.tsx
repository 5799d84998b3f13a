import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ScreenListProps<T> = FlashListProps<T> & {
  /** Room to leave at the end, above the home bar. */
  footroom?: number;
};

/** A row's size can arrive after the list has shrunk, and FlashList throws if it is reported for the row's old place. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const reportRef = useRef(onLayout);
  useLayoutEffect(() => {
    reportRef.current = onLayout;
    return () => void (reportRef.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={event => reportRef.current?.(event)} />;
}

/** A screen's content as a virtualised list. It stays at the top when an item is added there. */
export function ScreenList<T extends { kind: string }>({ footroom = 24, ...props }: ScreenListProps<T>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <FlashList CellRendererComponent={Cell} drawDistance={250} getItemType={item => item.kind} contentContainerStyle={{ paddingBottom: bottom + footroom }} maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
