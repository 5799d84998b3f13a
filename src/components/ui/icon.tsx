import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Color } from './colors';
import { useColor } from './colors';

export type Glyph = LucideIcon;

/** Decoration only: the control around an icon carries the name. */
export function Icon({ glyph: Drawing, color = 'ink', size = 20 }: { glyph: Glyph; color?: Color; size?: number }): ReactNode {
  return <Drawing color={useColor(color)} size={size} strokeWidth={1.75} aria-hidden />;
}
