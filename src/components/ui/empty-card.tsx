import type { ReactNode } from 'react';
import type { Glyph } from './icon';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { Detail, Text } from './text';

type EmptyCardProps = { glyph: Glyph; title: string; hint?: string; onPress?: () => void };

const CARD = 'items-center gap-2 rounded-xl border border-dashed border-muted/60 px-6 py-8';

/** Says what to do next, and does it when tapped. */
export function EmptyCard({ glyph, title, hint, onPress }: EmptyCardProps): ReactNode {
  const content = (
    <>
      <Icon glyph={glyph} color="muted" size={28} />
      <Text weight="medium" className="text-center">{title}</Text>
      {hint ? <Detail className="text-center">{hint}</Detail> : null}
    </>
  );
  return onPress
    ? <Pressable role="button" className={`${CARD} active:opacity-60`} onPress={onPress}>{content}</Pressable>
    : <View className={CARD}>{content}</View>;
}
