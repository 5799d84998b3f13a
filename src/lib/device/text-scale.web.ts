import { once } from 'es-toolkit/function/once';

/** The browser's font size, which every `rem` follows. Read once, since a read makes the page recompute its styles. */
export const useSystemTextScale = once((): number => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
