import { useSystemTextScale } from '@/lib/device/text-scale';

/** Text follows the system's size up to double. Beyond that, an amount no longer fits across a phone. */
export const MAX_TEXT_SCALE = 2;
const LARGE_FROM = 1.25;

export function useTextScale(): number {
  return Math.min(useSystemTextScale(), MAX_TEXT_SCALE);
}

/** Whether things that usually stand side by side need a line each. */
export function useLargeText(): boolean {
  return useTextScale() >= LARGE_FROM;
}
