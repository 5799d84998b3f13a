import type { ReactNode } from 'react';
import type { Glyph } from '@/components/ui/icon';
import Fuel from 'lucide-react-native/icons/fuel';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/text-scale';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { goTo } from '@/lib/navigation';
import { routes } from '@/lib/routes';

/** What a list must leave free at its end, above the home bar. */
export const ADD_MENU_HEIGHT = 88;

function Pill({ label, glyph, onPress }: { label: string; glyph: Glyph; onPress: () => void }): ReactNode {
  return (
    <Pressable role="button" className="min-h-14 flex-row items-center gap-2 rounded-full bg-ink px-6 active:opacity-80" onPress={onPress}>
      {!useLargeText() && <Icon glyph={glyph} color="page" />}
      <Text weight="medium" color="page" className="shrink">{label}</Text>
    </Pressable>
  );
}

/** Fill-up is always one tap away. The round button unfolds the other kinds above it. */
export const AddMenu = memo(({ carId }: { carId: string }): ReactNode => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const unfolded = useSharedValue(0);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${unfolded.get() * 45}deg` }] }));
  const risen = useAnimatedStyle(() => ({ opacity: unfolded.get(), transform: [{ translateY: (1 - unfolded.get()) * 16 }] }));

  function show(next: boolean): void {
    setOpen(next);
    unfolded.set(withTiming(Number(next), { duration: 140 }));
  }

  useHardwareBack(open, () => show(false));

  function add(route: string): void {
    show(false);
    goTo(route);
  }

  return (
    <>
      {open && <Pressable accessible={false} tabIndex={-1} className="absolute inset-0 bg-page/90" onPress={() => show(false)} />}
      <View pointerEvents="box-none" className="absolute inset-x-4 flex-row items-end justify-end gap-3" style={{ bottom: bottom + 16 }}>
        <View pointerEvents="box-none" className="shrink items-end gap-3">
          {open && (
            <Animated.View style={[risen, { alignItems: 'flex-end', gap: 12 }]}>
              <Pill label={t('kinds.extra')} glyph={Receipt} onPress={() => add(routes.extra(carId))} />
              <Pill label={t('kinds.maintenance')} glyph={Wrench} onPress={() => add(routes.maintenance(carId))} />
            </Animated.View>
          )}
          <Pill label={t('kinds.fillUp')} glyph={Fuel} onPress={() => add(routes.fillUp(carId))} />
        </View>
        <Pressable role="button" aria-label={t('dashboard.add')} aria-expanded={open} className="size-14 items-center justify-center rounded-full bg-ink active:opacity-80" onPress={() => show(!open)}>
          <Animated.View style={turned}><Icon glyph={Plus} color="page" size={26} /></Animated.View>
        </Pressable>
      </View>
    </>
  );
});
