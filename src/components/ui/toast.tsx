import type { ReactNode } from 'react';
import type { MessageComponentProps } from 'react-native-flash-message';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';

export function toast(message: string, kind: 'done' | 'failed' = 'done'): void {
  showMessage({ message, type: kind === 'done' ? 'default' : 'danger', duration: kind === 'done' ? 3000 : 7000 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Sits over the title and leaves the header's buttons free. */
function Toast({ message }: MessageComponentProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" className={`min-h-11 justify-center rounded-xl px-4 py-2 ${message.type === 'danger' ? 'bg-overdue' : 'bg-ink'}`} style={{ marginTop: top + 6 }}>
      <Text size="detail" color="page" weight="medium" className="text-center">{message.message}</Text>
    </View>
  );
}

export function ToastHost(): ReactNode {
  return (
    <View className="absolute inset-x-14 top-0" pointerEvents="box-none">
      <FlashMessage position="top" MessageComponent={Toast} />
    </View>
  );
}
