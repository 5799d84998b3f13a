import type { ReactNode } from 'react';
import { createContext, use } from 'react';
import { useCSSVariable } from 'uniwind';

const COLORS = ['page', 'ink', 'muted', 'shade', 'tint', 'good', 'due', 'overdue'] as const;
const VARIABLES = COLORS.map(color => `--color-${color}`);

export type Color = (typeof COLORS)[number];

const PaletteContext = createContext<readonly unknown[]>([]);

/** Reads the tokens once for the whole app: in the browser each read makes the page recompute its styles. */
export function Palette({ children }: { children: ReactNode }): ReactNode {
  return <PaletteContext value={useCSSVariable(VARIABLES)}>{children}</PaletteContext>;
}

/** A token's value, for the few props that take a colour and no class name. */
export function useColor(color: Color): string {
  return use(PaletteContext)[COLORS.indexOf(color)] as string;
}
