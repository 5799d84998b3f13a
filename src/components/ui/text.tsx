import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants/lite';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { MAX_TEXT_SCALE } from './text-scale';

/** Digits and no hyphen: Inter's tabular set also widens the one in "Fill-up". */
const FIGURES = /^[^\d-]*\d[^-]*$/;

const text = tv({
  variants: {
    figures: { true: 'tabular-nums' },
    size: { detail: 'text-sm', body: 'text-base', title: 'text-lg', large: 'text-2xl' },
    weight: { regular: 'font-regular', medium: 'font-emphasis', bold: 'font-strong' },
    color: { ink: 'text-ink', muted: 'text-muted', page: 'text-page', good: 'text-good', due: 'text-due', overdue: 'text-overdue' },
  },
  defaultVariants: { size: 'body', weight: 'regular', color: 'ink' },
});

/** Size, weight and colour are props. `className` is for layout: it is appended, not merged. */
export type TextProps = NativeTextProps & Omit<VariantProps<typeof text>, 'figures'>;

export function Text({ size, weight, color, className, ...props }: TextProps): ReactNode {
  return <NativeText maxFontSizeMultiplier={MAX_TEXT_SCALE} className={text({ size, weight, color, className, figures: typeof props.children === 'string' && FIGURES.test(props.children) })} {...props} />;
}

/** Secondary text: small and grey unless told otherwise. */
export function Detail(props: TextProps): ReactNode {
  return <Text size="detail" color="muted" {...props} />;
}
