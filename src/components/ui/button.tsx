import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import type { Glyph } from './icon';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Icon } from './icon';
import { Text } from './text';

const button = tv({
  base: 'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-60',
  variants: {
    variant: { primary: 'bg-ink', outline: 'border border-line', danger: 'border border-line', plain: '' },
    disabled: { true: 'opacity-50' },
  },
});

const LABEL_COLORS = { primary: 'page', outline: 'ink', danger: 'overdue', plain: 'ink' } as const;

type ControlProps = Omit<PressableProps, 'children'> & { label: string };
type ButtonProps = ControlProps & { variant?: keyof typeof LABEL_COLORS; glyph?: Glyph };

export function Button({ label, variant = 'primary', glyph, className, ...props }: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Pressable role="button" className={button({ variant, disabled: props.disabled === true, className })} {...props}>
      {glyph && <Icon glyph={glyph} color={color} />}
      <Text weight="medium" color={color} className="shrink text-center">{label}</Text>
    </Pressable>
  );
}

export function IconButton({ label, glyph, className = '', ...props }: ControlProps & { glyph: Glyph }): ReactNode {
  return (
    <Pressable role="button" aria-label={label} className={`size-11 items-center justify-center rounded-full active:opacity-60 ${className}`} {...props}>
      <Icon glyph={glyph} size={22} />
    </Pressable>
  );
}
