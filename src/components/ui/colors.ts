import { useCSSVariable } from 'uniwind';

export type Color = 'page' | 'card' | 'ink' | 'muted' | 'line' | 'shade' | 'tint' | 'good' | 'due' | 'overdue';

/** A token's value, for the few props that take a colour and no class name. */
export function useColor(color: Color): string {
  return useCSSVariable(`--color-${color}`) as string;
}
