import type { ReactNode } from 'react';
import { useCardWidth } from '@/components/ui/card-width';
import { Text } from '@/components/ui/text';
import { useTextScale } from '@/components/ui/text-scale';
import { useFormat } from '@/lib/preferences/store';

const FULL_SIZE = 48;
/** A bold digit's width over its height. */
const DIGIT_WIDTH = 0.64;

/** The one large figure. It shrinks rather than wraps for a currency with many digits. */
export function CostFigure({ costPerKm, testID }: { costPerKm: number | null; testID?: string }): ReactNode {
  const text = useFormat().costPerDistance(costPerKm);
  const fontSize = Math.min(FULL_SIZE * useTextScale(), useCardWidth() / (text.length * DIGIT_WIDTH));
  return <Text testID={testID} weight="bold" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.25 }}>{text}</Text>;
}
