import type { ReactNode } from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { toggledZoom, ZoomablePhoto } from './zoomable-photo';

export function PhotoViewer({ paths, first, onClose }: { paths: readonly string[]; first: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [{ index, zoom }, setView] = useState({ index: first, zoom: 1 });
  useHardwareBack(true, onClose);
  const turn = (step: number): void => setView({ index: (index + step + paths.length) % paths.length, zoom: 1 });
  const position = t('maintenance.photoOf', { number: index + 1, total: paths.length });
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent aria-label={position} onRequestClose={onClose}>
      {/* A modal is a window of its own on Android, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
          <View className="min-h-14 flex-row items-center justify-between px-2">
            <IconButton label={t('maintenance.close')} glyph={X} onPress={onClose} />
            <Text weight="medium">{position}</Text>
            <IconButton label={t(zoom > 1 ? 'maintenance.zoomOut' : 'maintenance.zoomIn')} glyph={zoom > 1 ? ZoomOut : ZoomIn} onPress={() => setView({ index, zoom: toggledZoom(zoom) })} />
          </View>
          <ZoomablePhoto key={index} path={paths[index]!} label={position} zoom={zoom} onZoom={next => setView({ index, zoom: next })} onPage={turn} />
          {paths.length > 1 && (
            <View className="min-h-14 flex-row items-center justify-center gap-12">
              <IconButton label={t('maintenance.previousPhoto')} glyph={ChevronLeft} onPress={() => turn(-1)} />
              <IconButton label={t('maintenance.nextPhoto')} glyph={ChevronRight} onPress={() => turn(1)} />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
