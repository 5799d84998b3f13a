import type { Measure } from './units';
import { readNumber, toTyped } from './numbers';

/**
 * The state of a numeric field. A prefilled one carries the exact stored value
 * beside its rounded text until it is edited, so saving does not rewrite it.
 */
export type NumberEntry = { text: string; kept?: number };

export function entryOf(stored: number | null | undefined, measure: Measure): NumberEntry {
  if (stored === null || stored === undefined)
    return { text: '' };
  const [min, max] = measure.decimals;
  return { text: toTyped(measure.toShown(stored), measure.style, max, min), kept: stored };
}

/** The value in stored units: null if the field is empty, NaN if it is no number. The record schemas word both. */
export function readEntry({ text, kept }: NumberEntry, measure: Measure): number | null {
  if (kept !== undefined)
    return kept;
  const shown = readNumber(text, measure.style);
  if (shown === null)
    return null;
  return Number.isFinite(shown) ? measure.toStored(shown) : Number.NaN;
}
