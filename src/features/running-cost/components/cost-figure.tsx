import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/lib/preferences/store';

const FULL_SIZE = 48;
/** A bold digit's width over its height, and the page and card padding beside the figure. */
const DIGIT_WIDTH = 0.64;
const MARGINS = 64;

/** The one large figure. It shrinks rather than wraps for a currency with many digits. */
export function CostFigure({ costPerKm, testID }: { costPerKm: number | null; testID?: string }): ReactNode {
  const text = useFormat().costPerDistance(costPerKm);
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.min(FULL_SIZE, (Math.min(width, 576) - MARGINS) / (text.length * DIGIT_WIDTH * fontScale));
  return <Text testID={testID} weight="bold" style={{ fontSize, lineHeight: fontSize * 1.25 }}>{text}</Text>;
}
