import type { ReactNode } from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { reportScreenShown } from '@/lib/first-screen';
import { goBack } from '@/lib/navigation';
import { IconButton } from './button';
import { Detail, Text } from './text';
import { useLargeText } from './text-scale';

type ScreenProps = {
  title: string;
  subtitle?: string;
  /** The first screen has no Back button. */
  root?: boolean;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, subtitle, root = false, actions, children }: ScreenProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { top } = useSafeAreaInsets();
  // The header does not scroll, so large text gets a smaller title.
  const titleSize = root ? 'large' : 'title';
  useEffect(reportScreenShown, []);
  return (
    <View role="main" {...{ lang: i18n.language }} className="flex-1 bg-page" style={{ paddingTop: top }}>
      <View className={`min-h-14 flex-row items-center gap-1 py-1 pr-2 ${root ? 'pl-4' : 'pl-1'}`}>
        {!root && <IconButton label={t('common.back')} glyph={ChevronLeft} onPress={goBack} />}
        <View className="flex-1">
          <Text role="heading" aria-level={1} size={useLargeText() ? 'detail' : titleSize} weight="bold" numberOfLines={2}>{title}</Text>
          {subtitle ? <Detail numberOfLines={1}>{subtitle}</Detail> : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** A screen's scrolling content, in sections, clear of the home bar. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-6 px-4 pt-2" contentContainerStyle={{ paddingBottom: bottom + 24 }}>{children}</ScrollView>
  );
}
