import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import type { Glyph } from './icon';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { Detail, Text } from './text';

type RowProps = Omit<PressableProps, 'children'> & {
  title: string;
  detail?: string;
  glyph?: Glyph;
  /** The amount or the current choice, at the right. */
  value?: string;
  /** Marks a row that leads to a choice or another screen, and greys its value. */
  chevron?: boolean;
  /** Further lines under the detail. */
  children?: ReactNode;
};

export function Row({ title, detail, glyph, value, chevron, children, className = '', ...props }: RowProps): ReactNode {
  const content = (
    <>
      {glyph && <View className="size-10 items-center justify-center rounded-lg bg-ink/5"><Icon glyph={glyph} /></View>}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="medium" numberOfLines={2} className="shrink">{title}</Text>
          {value !== undefined && <Text weight={chevron ? 'regular' : 'medium'} color={chevron ? 'muted' : 'ink'} numberOfLines={2} className="shrink">{value}</Text>}
        </View>
        {detail ? <Detail numberOfLines={3}>{detail}</Detail> : null}
        {children}
      </View>
      {chevron && <Icon glyph={ChevronRight} color="muted" size={18} />}
    </>
  );
  const layout = `min-h-14 flex-row items-center gap-3 py-2 ${className}`;
  return props.onPress
    ? <Pressable role="button" className={`${layout} active:opacity-60`} {...props}>{content}</Pressable>
    : <View className={layout}>{content}</View>;
}
