import { useEffect, useEffectEvent } from 'react';
import { catchBack } from '@/lib/device/ways-out';

/** While `open`, Android's or the browser's Back calls `close` instead of leaving the screen. */
export function useHardwareBack(open: boolean, close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => (open ? catchBack(() => onBack()) : undefined), [open]);
}
